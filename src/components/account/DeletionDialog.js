import { createDeletionSchema } from '../../../rules/schemas/accounts.js';
import { useAccount } from '../../context/AccountContext';
import { useRequestDeletion } from '../../hooks/account/useRequestDeletion';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import ConfirmDialog from '../dialogs/ConfirmDialog';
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
    <ConfirmDialog
      isVisible={isVisible}
      title="Delete your data?"
      message={`This can’t be undone. To confirm, type your handle: ${handle}`}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      isLoading={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submit}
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
    </ConfirmDialog>
  );
}
