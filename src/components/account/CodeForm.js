import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { codeLoginSchema } from '../../../rules/schemas/accounts.js';
import { useRequestCode } from '../../hooks/account/useSignIn';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Button from '../ui/Button';
import FormField from '../ui/FormField';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';

export default function CodeForm({ email, onCredentials, onChangeEmail }) {
  const resend = useRequestCode();
  const form = useSchemaForm({
    schema: codeLoginSchema,
    defaultValues: { email, code: '' },
    onSubmit: onCredentials,
  });

  // Each request uses up one of the code's tries.
  function submitCode() {
    if (!form.isSubmitting) form.submit();
  }

  function resendCode() {
    form.reset();
    resend.mutate(email);
  }

  const typedText = useWatch({ control: form.control, name: 'code' });
  const { data: completeCode } = codeLoginSchema.shape.code.safeParse(typedText);
  const onCodeComplete = useEffectEvent(submitCode);
  useEffect(() => {
    if (completeCode) onCodeComplete();
  }, [completeCode]);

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
        onSubmitEditing={submitCode}
      />
      <InlineError message={form.formError ?? resend.error?.message} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={submitCode} />
      <Row justify="center" gap="xxs" wrap>
        <Button
          label="Resend code"
          variant="text"
          isLoading={resend.isPending}
          onPress={resendCode}
        />
        <Button label="Change email" variant="text" onPress={onChangeEmail} />
      </Row>
    </>
  );
}
