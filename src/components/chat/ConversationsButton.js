import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useUnreadThreadCount } from '../../hooks/chat/useThreads';
import { appendUnreadCount } from '../../utils/chatText';
import IconButton from '../ui/IconButton';

export default function ConversationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadThreadCount();
  return (
    <IconButton
      icon={MessageCircle}
      label={appendUnreadCount('Messages', unreadCount)}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
