import { useState } from 'react';
import { MAX_TRIBE_MEMBERS } from '../../../rules/tribes.js';
import Screen from '../../components/layout/Screen';
import PeoplePicker from '../../components/people/PeoplePicker';
import SendInvitationsButton from '../../components/people/SendInvitationsButton';
import QueryView from '../../components/states/QueryView';
import InlineError from '../../components/ui/InlineError';
import Section from '../../components/ui/Section';
import { useInviteToTribe } from '../../hooks/tribes/useTribeMutations';
import { useTribe } from '../../hooks/tribes/useTribes';
import { showToast } from '../../services/toasts';
import { formatCount } from '../../utils/format';

export default function TribeInviteScreen({ navigation, route }) {
  const { tribeId } = route.params;
  const query = useTribe(tribeId);
  const [invitees, setInvitees] = useState([]);
  const invitation = useInviteToTribe({
    onInvited() {
      showToast(`${formatCount(invitees.length, 'invitation')} sent`);
      navigation.popTo('Tribe', { tribeId });
    },
  });

  const footer = (
    <>
      <InlineError message={invitation.error?.message} />
      <SendInvitationsButton
        invitees={invitees}
        isLoading={invitation.isPending}
        onSend={(inviteeIds) => invitation.mutate({ tribeId, inviteeIds })}
      />
    </>
  );

  return (
    <Screen title="Invite" footer={query.data && footer} scrolls>
      <QueryView query={query} subject="this Tribe">
        {(tribe) => (
          <Section title={`Who should join ${tribe.name}?`}>
            <PeoplePicker
              selectedUsers={invitees}
              onChange={setInvitees}
              limit={MAX_TRIBE_MEMBERS - tribe.memberCount}
              excludedIds={tribe.memberIds}
            />
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
