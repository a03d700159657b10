import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useUnreadMessageCount } from '../../hooks/chat/useThreads';
import Button from '../ui/Button';

export default function TribeChatButton({ tribe }) {
  const navigation = useNavigation();
  const hasUnread = useUnreadMessageCount(tribe.threadId) > 0;
  return (
    <Button
      label={hasUnread ? 'Chat · new messages' : 'Chat'}
      icon={MessageCircle}
      onPress={() => navigation.navigate('TribeChat', { tribeId: tribe.id }, { pop: true })}
    />
  );
}
