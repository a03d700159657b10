import { MAX_TRIBE_MEMBERS } from '../../../rules/tribes.js';
import Screen from '../../components/layout/Screen';
import PeoplePicker from '../../components/people/PeoplePicker';
import SendInvitationsButton from '../../components/people/SendInvitationsButton';
import QueryView from '../../components/states/QueryView';
import InlineError from '../../components/ui/InlineError';
import Section from '../../components/ui/Section';
import { useInviteToTribe } from '../../hooks/tribes/useTribeMutations';
import { useTribe } from '../../hooks/tribes/useTribes';
import { usePeoplePicker } from '../../hooks/usePeoplePicker';
import { showToast } from '../../services/toasts';
import { formatCount } from '../../utils/format';

export default function TribeInviteScreen({ navigation, route }) {
  const { tribeId } = route.params;
  const query = useTribe(tribeId);
  const excludedIds = query.data?.memberIds ?? [];
  const picker = usePeoplePicker({ limit: MAX_TRIBE_MEMBERS - excludedIds.length, excludedIds });
  const invitation = useInviteToTribe({
    onInvited() {
      showToast(`${formatCount(picker.userCount, 'invitation')} sent`);
      navigation.popTo('Tribe', { tribeId });
    },
  });

  const footer = (
    <>
      <InlineError message={invitation.error?.message} />
      <SendInvitationsButton
        picker={picker}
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
            <PeoplePicker picker={picker} />
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
