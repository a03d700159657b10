import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from '../dialogs/ConfirmDialog';

/** Asks before someone with votes left goes back, by button or by gesture. */
export default function LeaveGuard({ hasVotesLeft, onLeave }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasVotesLeft, ({ data }) => setBlockedAction(data.action));

  function leaveRoom() {
    onLeave();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Leave this session?"
      message="Your votes so far still count. You can come back until the others finish."
      confirmLabel="Leave"
      cancelLabel="Keep swiping"
      onConfirm={leaveRoom}
      onClose={() => setBlockedAction(null)}
    />
  );
}
