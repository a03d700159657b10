import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GENRES } from '../../../rules/genres.js';
import { getDeckSetup } from '../../../rules/sessions.js';
import Screen from '../../components/layout/Screen';
import DeckOptions from '../../components/sessions/DeckOptions';
import SessionError from '../../components/sessions/SessionError';
import SessionLoading from '../../components/sessions/SessionLoading';
import Button from '../../components/ui/Button';
import { useChangeDeckSetup, useSession } from '../../hooks/sessions/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';

function SetupForm({ session }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const change = useChangeDeckSetup(({ id }) => navigation.popTo('Session', { sessionId: id }));
  const [setup, setSetup] = useState({
    ...getDeckSetup(session),
    genre: session.genre ?? GENRES[0],
  });

  const footer = (
    <>
      <SessionError error={change.error} />
      <Button
        label="Save setup"
        disabled={!isOnline}
        isLoading={change.isPending}
        onPress={() => change.mutate({ sessionId: session.id, setup })}
      />
    </>
  );

  return (
    <Screen title="Change setup" footer={footer} scrolls>
      <DeckOptions setup={setup} onChange={setSetup} />
    </Screen>
  );
}

/** Lets the host change which films a lobby will be dealt. */
export default function SessionSetupScreen({ route }) {
  const { data: session, error, refetch } = useSession(route.params.sessionId);
  if (!session) return <SessionLoading error={error} onRetry={refetch} />;
  return <SetupForm session={session} />;
}
