import { profileSchema } from '../../../rules/schemas/accounts.js';
import ProfileFields from '../../components/account/ProfileFields';
import SaveProfileButton from '../../components/account/SaveProfileButton';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import { useAccount } from '../../context/AccountContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export default function ProfileSetupScreen() {
  const { signOut } = useAccount();
  const profileUpdate = useUpdateProfile();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { handle: '', genres: [], photoUrl: null },
    onSubmit: profileUpdate.mutateAsync,
  });

  return (
    <Screen
      title="Your profile"
      actions={<Button label="Sign out" variant="text" onPress={signOut} />}
      footer={<SaveProfileButton form={form} label="Start swiping" />}
      scrolls
    >
      <ProfileFields control={form.control} />
    </Screen>
  );
}
