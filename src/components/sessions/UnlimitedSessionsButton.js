import { useNavigation } from '@react-navigation/native';
import Button from '../ui/Button';

export default function UnlimitedSessionsButton() {
  const navigation = useNavigation();
  const openPlan = () => navigation.navigate('Subscription', { productId: 'premium' });
  return <Button label="Get unlimited sessions" variant="text" onPress={openPlan} />;
}
