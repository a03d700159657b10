import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

export default function SettingsLink({ icon, title, subtitle, screen }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Icon icon={icon} color="accent" />}
      title={title}
      subtitle={subtitle}
      trailing={<Icon icon={ChevronRight} color="muted" />}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
