import { useEffect } from 'react';
import SessionLoading from '../../components/sessions/SessionLoading';
import { useJoinSession } from '../../hooks/sessions/useSession';

/** The target of a shared link. It joins the session, and is then replaced by its screen. */
export default function JoinLinkScreen({ navigation, route }) {
  const { code } = route.params;
  const { mutate: joinSession, error } = useJoinSession(({ id }) =>
    navigation.popTo('Session', { sessionId: id }),
  );

  useEffect(() => joinSession(code), [joinSession, code]);

  return <SessionLoading error={error} onRetry={() => joinSession(code)} />;
}
