import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import Dialog from './Dialog';

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isConfirmDisabled,
  isLoading,
  error,
  onConfirm,
  children,
  ...dialogProps
}) {
  return (
    <Dialog {...dialogProps}>
      {children}
      <InlineError message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        disabled={isConfirmDisabled}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} variant="secondary" onPress={dialogProps.onClose} />
    </Dialog>
  );
}
