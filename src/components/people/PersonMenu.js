import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useBlockUser } from '../../hooks/matches/useBlocks';
import { showToast } from '../../services/toasts';
import { formatHandle } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import MenuButton from '../dialogs/MenuButton';
import ReportDialog from '../moderation/ReportDialog';

/** The header menu of a screen about one person. `onBlocked` must leave that screen. */
export default function PersonMenu({ user, onBlocked }) {
  const handle = formatHandle(user);
  const [openDialog, setOpenDialog] = useState(null);
  const block = useBlockUser({
    onBlocked() {
      showToast(`${handle} is blocked`);
      onBlocked();
    },
  });

  return (
    <>
      <MenuButton
        label={`More about ${handle}`}
        title={handle}
        items={[
          { label: 'Report', icon: Flag, onPress: () => setOpenDialog('report') },
          { label: 'Block', icon: Ban, onPress: () => setOpenDialog('block') },
        ]}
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
        message="You won’t see each other in matches, sessions, messages or takes. You can undo this in Settings."
        confirmLabel="Block"
        isLoading={block.isPending}
        onConfirm={() => block.mutate(user.id)}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );
}
