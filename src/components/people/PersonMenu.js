import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useBlockUser } from '../../hooks/matches/useBlocks';
import { showToast } from '../../services/toasts';
import { formatUserName } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import MenuButton from '../dialogs/MenuButton';
import ReportDialog from '../moderation/ReportDialog';

const BLOCK_EFFECT =
  'You won’t see each other in matches, sessions, invitations, messages or takes.';

/** Offers Report and Block. On a screen that is about `user`, `onBlocked` must leave it. */
export default function PersonMenu({ user, onBlocked }) {
  const handle = formatUserName(user);
  const isPartner = useAccount().user.partnerId === user.id;
  const [openDialog, setOpenDialog] = useState(null);
  const block = useBlockUser({
    onBlocked() {
      showToast(`${handle} is blocked`);
      onBlocked?.();
    },
  });
  const reportItem = { label: 'Report', icon: Flag, onPress: () => setOpenDialog('report') };
  const blockItem = { label: 'Block', icon: Ban, onPress: () => setOpenDialog('block') };

  return (
    <>
      <MenuButton
        label={`More about ${handle}`}
        title={handle}
        // Only a profile can be reported, and a guest has none.
        items={user.handle ? [reportItem, blockItem] : [blockItem]}
      />
      <ReportDialog
        isVisible={openDialog === 'report'}
        targetType="user"
        targetId={user.id}
        onClose={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isVisible={openDialog === 'block'}
        title={`Block ${handle}?`}
        message={
          isPartner
            ? `This ends your link as partners, and unblocking won’t bring it back. ${BLOCK_EFFECT}`
            : `${BLOCK_EFFECT} You can undo this in Settings.`
        }
        confirmLabel="Block"
        onConfirm={() => block.mutate(user.id)}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );
}
