import { useEffect, useState } from 'react';
import { MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import Screen from '../../components/layout/Screen';
import PeoplePicker from '../../components/people/PeoplePicker';
import SendInvitationsButton from '../../components/people/SendInvitationsButton';
import SessionError from '../../components/sessions/SessionError';
import QueryView from '../../components/states/QueryView';
import Section from '../../components/ui/Section';
import { useInviteToSession, useSession } from '../../hooks/sessions/useSession';

export default function SessionInviteScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const invitation = useInviteToSession(() => navigation.popTo('Session', { sessionId }));
  const [invitees, setInvitees] = useState([]);
  const hasStarted = query.data?.state === 'active';

  // The host can start while this screen covers the room.
  useEffect(() => {
    if (hasStarted) navigation.popTo('Session', { sessionId });
  }, [hasStarted, navigation, sessionId]);

  const footer = (
    <>
      <SessionError error={invitation.error} />
      <SendInvitationsButton
        invitees={invitees}
        isLoading={invitation.isPending}
        onSend={(inviteeIds) => invitation.mutate({ sessionId, inviteeIds })}
      />
    </>
  );

  return (
    <Screen title="Invite" footer={query.data && footer} scrolls>
      <QueryView query={query} subject="the session">
        {({ participants }) => (
          <Section title="Who else is watching?">
            <PeoplePicker
              selectedUsers={invitees}
              onChange={setInvitees}
              limit={MAX_PARTICIPANTS - participants.length}
              excludedIds={participants.map(({ id }) => id)}
            />
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
