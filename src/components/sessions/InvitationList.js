import { useInvitations } from '../../hooks/sessions/useSessionLists';
import Section from '../ui/Section';
import InvitationCard from './InvitationCard';

export default function InvitationList() {
  const invitations = useInvitations();
  if (invitations.length === 0) return null;
  return (
    <Section title="Invitations">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.sessionId} invitation={invitation} />
      ))}
    </Section>
  );
}
