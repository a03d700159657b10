import { useEffect } from 'react';
import { MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import Screen from '../../components/layout/Screen';
import PeoplePicker from '../../components/people/PeoplePicker';
import SendInvitationsButton from '../../components/people/SendInvitationsButton';
import SessionError from '../../components/sessions/SessionError';
import QueryView from '../../components/states/QueryView';
import Section from '../../components/ui/Section';
import { useInviteToSession, useSession } from '../../hooks/sessions/useSession';
import { usePeoplePicker } from '../../hooks/usePeoplePicker';

export default function SessionInviteScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const invitation = useInviteToSession(() => navigation.popTo('Session', { sessionId }));
  const excludedIds = query.data?.participants.map(({ id }) => id) ?? [];
  const picker = usePeoplePicker({ limit: MAX_PARTICIPANTS - excludedIds.length, excludedIds });
  const hasStarted = query.data?.state === 'active';

  // The host can start while this screen covers the room.
  useEffect(() => {
    if (hasStarted) navigation.popTo('Session', { sessionId });
  }, [hasStarted, navigation, sessionId]);

  const footer = (
    <>
      <SessionError error={invitation.error} />
      <SendInvitationsButton
        picker={picker}
        isLoading={invitation.isPending}
        onSend={(inviteeIds) => invitation.mutate({ sessionId, inviteeIds })}
      />
    </>
  );

  return (
    <Screen title="Invite" footer={query.data && footer} scrolls>
      <QueryView query={query} subject="the session">
        {() => (
          <Section title="Who else is watching?">
            <PeoplePicker picker={picker} />
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
