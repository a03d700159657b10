import Chat from '../../components/chat/Chat';
import Screen from '../../components/layout/Screen';
import PersonMenu from '../../components/matches/PersonMenu';
import QueryView from '../../components/states/QueryView';
import SocketBanner from '../../components/states/SocketBanner';
import { useDirectThread } from '../../hooks/chat/useThreads';
import { formatHandle } from '../../utils/format';

export default function DirectChatScreen({ route }) {
  const query = useDirectThread(route.params.userId);
  // After a block the cache still holds the thread, but its menu no longer applies.
  const user = query.error?.code === 'not_found' ? undefined : query.data?.user;
  return (
    <Screen
      title={user ? formatHandle(user) : 'Chat'}
      actions={user && <PersonMenu user={user} />}
      banner={<SocketBanner />}
    >
      <QueryView query={query} subject="this chat">
        {(thread) => <Chat threadId={thread.id} />}
      </QueryView>
    </Screen>
  );
}
