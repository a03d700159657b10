import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the user leaves a screen that `hasChanges`. */
export default function DiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasChanges);

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
