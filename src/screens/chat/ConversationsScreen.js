import MessageCircle from 'lucide-react-native/icons/message-circle';
import ThreadRow from '../../components/chat/ThreadRow';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/states/QueryList';
import SocketBanner from '../../components/states/SocketBanner';
import StatusMessage from '../../components/states/StatusMessage';
import { useThreads } from '../../hooks/chat/useThreads';

export default function ConversationsScreen({ navigation }) {
  const openMatches = () => navigation.navigate('Tabs', { screen: 'Matches' }, { pop: true });
  return (
    <Screen title="Messages" banner={<SocketBanner />}>
      <QueryList
        query={useThreads()}
        subject="your messages"
        renderItem={({ item }) => <ThreadRow thread={item} />}
        empty={
          <StatusMessage
            icon={MessageCircle}
            title="No conversations yet"
            message="Open a match and tap Message to start one."
            action={{ label: 'See your matches', onPress: openMatches }}
          />
        }
      />
    </Screen>
  );
}
