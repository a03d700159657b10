import { useRemoveParticipant } from '../../hooks/sessions/useSession';
import { formatUserName } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';

/** Asks the host before removing `user`. Keep `user` set while the dialog closes. */
export default function RemovalDialog({ session, user, isVisible, onClose }) {
  const removal = useRemoveParticipant();
  if (!user) return null;
  const votesNote = session.state === 'active' ? 'Their votes won’t count. ' : '';
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={`Remove ${formatUserName(user)}?`}
      message={`${votesNote}They can come back only if you invite them.`}
      confirmLabel="Remove"
      onConfirm={() => removal.mutate({ sessionId: session.id, userId: user.id })}
      onClose={onClose}
    />
  );
}
