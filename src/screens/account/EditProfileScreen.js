import { useEffect } from 'react';
import { profileSchema } from '../../../rules/schemas/accounts.js';
import BannerField from '../../components/account/BannerField';
import ProfileFields from '../../components/account/ProfileFields';
import SaveProfileButton from '../../components/account/SaveProfileButton';
import DiscardGuard from '../../components/dialogs/DiscardGuard';
import Screen from '../../components/layout/Screen';
import { useAccount } from '../../context/AccountContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';

// Sending an unedited field could undo another device's change, or erase the banner, which reads
// as null while Premium has lapsed.
function pickEditedFields(values, dirtyFields) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}

export default function EditProfileScreen({ navigation }) {
  const { handle, genres, photoUrl, bannerUrl } = useAccount().user;
  const { mutateAsync: saveChanges, isSuccess: isSaved } = useUpdateProfile();
  const form = useSchemaForm({
    schema: profileSchema,
    // Unedited fields follow the account.
    values: { handle, genres, photoUrl, bannerUrl },
    resetOptions: { keepDirtyValues: true },
    onSubmit: (values) => saveChanges(pickEditedFields(values, dirtyFields)),
  });
  const { dirtyFields } = form.formState;

  // In an effect, so that DiscardGuard is off before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen title="Edit profile" footer={<SaveProfileButton form={form} label="Save" />} scrolls>
      <ProfileFields control={form.control} />
      <BannerField control={form.control} />
      <DiscardGuard hasChanges={form.isDirty && !isSaved} />
    </Screen>
  );
}
