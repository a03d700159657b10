import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import { useCanBuyPlans } from '../../hooks/useBilling';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Text from '../ui/Text';

/** What a couple can do without a Couple Pass, shown where none can be bought. */
export default function FreeSessionOffer({ partner }) {
  const navigation = useNavigation();
  if (useCanBuyPlans()) return null;
  return (
    <Panel>
      <Text variant="heading">Pick tonight’s film together</Text>
      <Text color="muted">Swipe the same 20 films and see what you both love. No pass needed.</Text>
      <Button
        label="Start a free session"
        icon={Swords}
        onPress={() => navigation.navigate('NewSession', partner && { inviteeId: partner.id })}
      />
    </Panel>
  );
}
