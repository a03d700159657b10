import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import Screen from '../../components/layout/Screen';
import PeoplePicker from '../../components/people/PeoplePicker';
import DeckOptions from '../../components/sessions/DeckOptions';
import SessionError from '../../components/sessions/SessionError';
import Spinner from '../../components/states/Spinner';
import Button from '../../components/ui/Button';
import InlineError from '../../components/ui/InlineError';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useAccount } from '../../context/AccountContext';
import { useCreateSession } from '../../hooks/sessions/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePerson } from '../../hooks/usePeople';
import { usePeoplePicker } from '../../hooks/usePeoplePicker';

function SessionSetup({ isCouple, inviteeQuery }) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const creation = useCreateSession(({ id }) => navigation.popTo('Session', { sessionId: id }));
  const picker = usePeoplePicker({
    limit: MAX_PARTICIPANTS - 1,
    initialUsers: inviteeQuery.data ? [inviteeQuery.data] : [],
  });
  const [setup, setSetup] = useState({
    kind: isCouple ? 'couple' : 'friends',
    source: isCouple ? 'watchlists' : 'feed',
    genre: user.genres[0],
    maxRuntime: null,
    maxRating: null,
    rewatches: false,
  });

  const footer = (
    <>
      <SessionError error={creation.error} />
      <Button
        label={picker.userCount > 0 ? `Create and invite ${picker.userCount}` : 'Create session'}
        disabled={!isOnline}
        isLoading={creation.isPending || picker.form.isSubmitting}
        onPress={() =>
          picker.submitSelection((inviteeIds) => creation.mutate({ ...setup, inviteeIds }))
        }
      />
    </>
  );

  return (
    <Screen title={isCouple ? 'Couple session' : 'New session'} footer={footer} scrolls>
      {!isCouple && (
        <Section title="Who’s watching?">
          <PeoplePicker picker={picker} />
          <InlineError message={inviteeQuery.error?.message} />
          <Text variant="small" color="muted">
            Anyone else can join with a code or a link.
          </Text>
        </Section>
      )}
      <DeckOptions setup={setup} onChange={setSetup} />
    </Screen>
  );
}

/** Takes the optional params `inviteeId`, who starts out selected, and `kind`. */
export default function NewSessionScreen({ route }) {
  const { inviteeId, kind } = route.params ?? {};
  const inviteeQuery = usePerson(inviteeId);
  if (inviteeId && !inviteeQuery.isFetched) {
    return (
      <Screen title="New session">
        <Spinner subject="the session setup" />
      </Screen>
    );
  }
  return <SessionSetup isCouple={kind === 'couple'} inviteeQuery={inviteeQuery} />;
}
