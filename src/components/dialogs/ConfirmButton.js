import { useState } from 'react';
import IconButton from '../ui/IconButton';
import ConfirmDialog from './ConfirmDialog';

/** An icon button that asks before it runs `mutation` with `input`. Other props go to the dialog. */
export default function ConfirmButton({ icon, label, mutation, input, ...dialogProps }) {
  // It is null until the first press, so that a long list does not mount a modal for each row.
  const [isOpen, setIsOpen] = useState(null);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <IconButton icon={icon} label={label} isPlain onPress={() => setIsOpen(true)} />
      {isOpen !== null && (
        <ConfirmDialog
          isVisible={isOpen}
          isLoading={mutation.isPending}
          error={mutation.error?.message}
          onConfirm={() => mutation.mutate(input, { onSuccess: closeDialog })}
          onClose={closeDialog}
          onHidden={mutation.reset}
          {...dialogProps}
        />
      )}
    </>
  );
}
