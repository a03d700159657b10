import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import StatusMessage from '../states/StatusMessage';

/** Says why a session cannot be entered, and leads to the Sessions tab. */
export default function SessionUnavailable({ title, message, children }) {
  const navigation = useNavigation();
  const action = {
    label: 'Go to Sessions',
    onPress: () => navigation.popTo('Tabs', { screen: 'Sessions' }),
  };
  return (
    <StatusMessage icon={DoorClosed} title={title} message={message} action={action}>
      {children}
    </StatusMessage>
  );
}
