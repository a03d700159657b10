import { profileSchema } from '../../../rules/schemas/accounts.js';
import GenrePicker from '../../components/account/GenrePicker';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import FormField from '../../components/ui/FormField';
import InlineError from '../../components/ui/InlineError';
import { useAccount } from '../../context/AccountContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export default function ProfileSetupScreen() {
  const { signOut } = useAccount();
  const profileUpdate = useUpdateProfile();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { handle: '', genres: [] },
    onSubmit: profileUpdate.mutateAsync,
  });

  return (
    <Screen
      title="Your profile"
      actions={<Button label="Sign out" variant="text" onPress={signOut} />}
      footer={
        <>
          <InlineError message={form.formError} />
          <Button label="Start swiping" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
      scrolls
    >
      <FormField
        control={form.control}
        name="handle"
        label="Handle"
        hint="3 to 20 letters, digits or underscores. Friends find you by it."
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <GenrePicker control={form.control} />
    </Screen>
  );
}
