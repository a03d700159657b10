import { useCallback, useEffect } from 'react';
import SessionLoading from '../../components/sessions/SessionLoading';
import { useJoinSession } from '../../hooks/sessions/useSession';
import { clearJoinLinkAfter } from '../../navigation/pendingLink';

/** The target of a shared link. It joins the session, and is then replaced by its screen. */
export default function JoinLinkScreen({ navigation, route }) {
  const { code } = route.params;
  const { mutateAsync, error } = useJoinSession(({ id }) =>
    navigation.popTo('Session', { sessionId: id }),
  );
  const joinSession = useCallback(() => clearJoinLinkAfter(mutateAsync(code)), [mutateAsync, code]);

  useEffect(joinSession, [joinSession]);

  return <SessionLoading error={error} onRetry={joinSession} />;
}
