import { useState } from 'react';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import IconButton from '../ui/IconButton';

/** An icon button that asks before it runs `mutation` with `input`. Other props go to the dialog. */
export default function ConfirmedAction({ icon, label, mutation, input, ...dialogProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog() {
    setIsOpen(false);
    mutation.reset();
  }

  return (
    <>
      <IconButton icon={icon} label={label} isPlain onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isVisible={isOpen}
        isLoading={mutation.isPending}
        error={mutation.error?.message}
        onConfirm={() => mutation.mutate(input, { onSuccess: closeDialog })}
        onClose={closeDialog}
        {...dialogProps}
      />
    </>
  );
}
