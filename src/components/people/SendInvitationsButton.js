import Button from '../ui/Button';

/** Calls `onSend` with the ids of the users chosen in `picker`, from usePeoplePicker(). */
export default function SendInvitationsButton({ picker, isLoading, onSend }) {
  const { form, userCount, submitSelection } = picker;
  return (
    <Button
      label={userCount > 1 ? `Send ${userCount} invitations` : 'Send invitation'}
      disabled={userCount === 0}
      isLoading={isLoading || form.isSubmitting}
      onPress={() => submitSelection(onSend)}
    />
  );
}
