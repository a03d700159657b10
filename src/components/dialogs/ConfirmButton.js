import { useState } from 'react';
import { showToast } from '../../services/toasts';
import IconButton from '../ui/IconButton';
import ConfirmDialog from './ConfirmDialog';

/** An icon button that asks before it runs `mutation` with `input`. Other props go to the dialog. */
export default function ConfirmButton({ icon, label, mutation, input, ...dialogProps }) {
  // It is null until the first press, so that a long list does not mount a modal for each row.
  const [isOpen, setIsOpen] = useState(null);

  return (
    <>
      <IconButton
        icon={icon}
        label={label}
        isPlain
        disabled={mutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen !== null && (
        <ConfirmDialog
          isVisible={isOpen}
          onConfirm={() => mutation.mutate(input, { onError: (error) => showToast(error.message) })}
          onClose={() => setIsOpen(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
