import { createDeletionSchema } from '../../../rules/schemas/accounts.js';
import { useAccount } from '../../context/AccountContext';
import { useRequestDeletion } from '../../hooks/account/useRequestDeletion';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import FormDialog from '../dialogs/FormDialog';
import FormField from '../ui/FormField';

export default function DeletionDialog({ isVisible, onClose }) {
  const { handle } = useAccount().user;
  const deletion = useRequestDeletion();
  const form = useSchemaForm({
    schema: createDeletionSchema(handle),
    defaultValues: { handle: '' },
    onSubmit: deletion.mutateAsync,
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
