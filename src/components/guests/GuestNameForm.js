import { guestNameSchema } from '../../../rules/schemas/guests.js';
import { useCreateGuest } from '../../hooks/guests/useGuestJoin';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import Button from '../ui/Button';
import FormField from '../ui/FormField';
import InlineError from '../ui/InlineError';

export default function GuestNameForm({ code }) {
  const creation = useCreateGuest();
  const form = useSchemaForm({
    schema: guestNameSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => creation.mutateAsync({ code, name }),
  });

  // Each request creates another guest.
  function submitName() {
    if (!form.isSubmitting) form.submit();
  }

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submitName}
      />
      <InlineError message={form.formError} />
      <Button label="Join" isLoading={form.isSubmitting} onPress={submitName} />
    </>
  );
}
