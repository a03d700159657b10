import Dialog from './Dialog';

/** Asks before an action. Confirming closes the dialog, and `onConfirm` runs once it is hidden. */
export default function ConfirmDialog({
  confirmLabel,
  isDestructive = true,
  onConfirm,
  ...dialogProps
}) {
  const variant = isDestructive ? 'danger' : 'primary';
  return (
    <Dialog actions={[{ label: confirmLabel, variant, onPress: onConfirm }]} {...dialogProps} />
  );
}
