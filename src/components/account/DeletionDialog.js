import { createDeletionSchema } from '../../../rules/schemas/accounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import FormDialog from '../dialogs/FormDialog';
import FormField from '../ui/FormField';

export default function DeletionDialog({ handle, isVisible, onSubmit, onClose }) {
  const form = useSchemaForm({
    schema: createDeletionSchema(handle),
    defaultValues: { handle: '' },
    onSubmit,
  });

  return (
    <FormDialog
      isVisible={isVisible}
      title="Delete your data?"
      message={`This can’t be undone. To confirm, type your handle: ${handle}`}
      submitLabel="Delete for good"
      cancelLabel="Keep my account"
      isSubmitting={form.isSubmitting}
      error={form.formError}
      onSubmit={form.submit}
      onClose={onClose}
      onHidden={form.reset}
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
