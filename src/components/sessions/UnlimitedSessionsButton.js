import { useNavigation } from '@react-navigation/native';
import MembersOnly from '../guests/MembersOnly';
import Button from '../ui/Button';

export default function UnlimitedSessionsButton() {
  const navigation = useNavigation();
  const openPlan = () => navigation.navigate('Subscription', { productId: 'premium' });
  return (
    <MembersOnly>
      <Button label="Get unlimited sessions" variant="text" onPress={openPlan} />
    </MembersOnly>
  );
}
