import { codeRequestSchema } from '../../../rules/schemas/accounts.js';
import { useRequestCode } from '../../hooks/account/useSignIn';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Button from '../ui/Button';
import FormField from '../ui/FormField';
import InlineError from '../ui/InlineError';

export default function EmailForm({ onCodeSent }) {
  const codeRequest = useRequestCode();
  const form = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await codeRequest.mutateAsync(email);
      onCodeSent(email);
    },
  });

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.formError} />
      <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
