import { useState } from 'react';
import { createDeletionSchema } from '../../../rules/schemas/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import FormDialog from '../dialogs/FormDialog';
import FormField from '../ui/FormField';

/** Calls `onConfirm({ handle })` once it is hidden, because a deletion replaces the screen. */
export default function DeletionDialog({ handle, isVisible, onConfirm, onClose }) {
  const [confirmation, setConfirmation] = useState(null);
  const form = useSchemaForm({
    schema: createDeletionSchema(handle),
    defaultValues: { handle: '' },
    onSubmit(values) {
      setConfirmation(values);
      onClose();
    },
  });

  function handleHidden() {
    form.reset();
    setConfirmation(null);
    if (confirmation) onConfirm(confirmation);
  }

  return (
    <FormDialog
      isVisible={isVisible}
      title="Delete your data?"
      message={`This can’t be undone. To confirm, type your handle: ${handle}`}
      submitLabel="Delete for good"
      cancelLabel="Keep my account"
      onSubmit={form.submit}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <FormField
        control={form.control}
        name="handle"
        label="Your handle"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
