import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { listSetupLabels } from '../../utils/sessionText';
import HeaderButton from '../layout/HeaderButton';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Tag from '../ui/Tag';

export default function LobbySetup({ session, canChange }) {
  const navigation = useNavigation();
  const changeButton = canChange && (
    <HeaderButton
      label="Change"
      aria-label="Change setup"
      icon={SlidersHorizontal}
      onPress={() => navigation.navigate('SessionSetup', { sessionId: session.id })}
    />
  );
  return (
    <Section title="Films" action={changeButton}>
      <Row wrap>
        {listSetupLabels(session).map((label) => (
          <Tag key={label} label={label} />
        ))}
      </Row>
    </Section>
  );
}
