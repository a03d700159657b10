import { useEffect, useState } from 'react';
import Chat from '../../components/chat/Chat';
import Screen from '../../components/layout/Screen';
import PersonMenu from '../../components/people/PersonMenu';
import QueryView from '../../components/states/QueryView';
import SocketBanner from '../../components/states/SocketBanner';
import { useDirectThread } from '../../hooks/chat/useThreads';
import { formatUserName } from '../../utils/format';

export default function DirectChatScreen({ navigation, route }) {
  const query = useDirectThread(route.params.userId);
  const [isBlocked, setIsBlocked] = useState(false);
  // After a block the cache still holds the thread, but its menu no longer applies.
  const user = query.error?.code === 'not_found' ? undefined : query.data?.user;

  // Leaves only after the render that unmounts Chat, whose draft would prevent it. The screen
  // below may be the blocked user's page, so this returns to the tabs.
  useEffect(() => {
    if (isBlocked) navigation.popToTop();
  }, [isBlocked, navigation]);

  return (
    <Screen
      title={user ? formatUserName(user) : 'Chat'}
      actions={user && <PersonMenu user={user} onBlocked={() => setIsBlocked(true)} />}
      banner={<SocketBanner />}
    >
      <QueryView query={query} subject="this chat">
        {(thread) => !isBlocked && <Chat threadId={thread.id} />}
      </QueryView>
    </Screen>
  );
}
