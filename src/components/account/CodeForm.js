import { codeLoginSchema } from '../../../rules/schemas/accounts.js';
import { useRequestCode, useSignIn } from '../../hooks/account/useSignIn';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Button from '../ui/Button';
import FormField from '../ui/FormField';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';

export default function CodeForm({ email, onChangeEmail }) {
  const resend = useRequestCode();
  const signIn = useSignIn();
  const form = useSchemaForm({
    schema: codeLoginSchema,
    defaultValues: { email, code: '' },
    onSubmit: signIn.mutateAsync,
  });

  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label="Six-digit code"
        hint={`We sent ${resend.isSuccess ? 'a new one' : 'it'} to ${email}.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <InlineError message={form.formError ?? resend.error?.message} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      <Row justify="center" gap="xxs" wrap>
        <Button
          label="Resend code"
          variant="text"
          isLoading={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
        <Button label="Change email" variant="text" onPress={onChangeEmail} />
      </Row>
    </>
  );
}
