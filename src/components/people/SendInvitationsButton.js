import Button from '../ui/Button';

/** Calls `onSend` with the ids of the users in `invitees`. */
export default function SendInvitationsButton({ invitees, isLoading, onSend }) {
  return (
    <Button
      label={invitees.length > 1 ? `Send ${invitees.length} invitations` : 'Send invitation'}
      disabled={invitees.length === 0}
      isLoading={isLoading}
      onPress={() => onSend(invitees.map(({ id }) => id))}
    />
  );
}
