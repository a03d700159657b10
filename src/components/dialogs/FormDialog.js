import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import Dialog from './Dialog';

/** Stays open while its fields are submitted, so an `error` loses nothing. Do not navigate from it. */
export default function FormDialog({
  submitLabel,
  canSubmit = true,
  isSubmitting,
  error,
  onSubmit,
  children,
  ...dialogProps
}) {
  return (
    <Dialog {...dialogProps}>
      {children}
      <InlineError message={error} />
      <Button
        label={submitLabel}
        variant="danger"
        disabled={!canSubmit}
        isLoading={isSubmitting}
        onPress={() => onSubmit()}
      />
    </Dialog>
  );
}
