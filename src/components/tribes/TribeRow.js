import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { formatTribeFacts } from '../../utils/tribeText';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import TribeEmblem from './TribeEmblem';

/** A ListRow that opens a Tribe's page. */
export default function TribeRow({ tribe, trailing = <Icon icon={ChevronRight} color="muted" /> }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<TribeEmblem tribe={tribe} />}
      title={tribe.name}
      subtitle={[formatTribeFacts(tribe), tribe.description].filter(Boolean).join('\n')}
      trailing={trailing}
      onPress={() => navigation.navigate('Tribe', { tribeId: tribe.id })}
    />
  );
}
