import { useEffect, useState } from 'react';
import { profileSchema } from '../../../rules/schemas/accounts.js';
import BannerField from '../../components/account/BannerField';
import ProfileFields from '../../components/account/ProfileFields';
import SaveProfileButton from '../../components/account/SaveProfileButton';
import DiscardGuard from '../../components/dialogs/DiscardGuard';
import Screen from '../../components/layout/Screen';
import { useAccount } from '../../context/AccountContext';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';

// A banner reads as null while Premium has lapsed, and sending that back would erase it.
function pickChanges(values, initialValues) {
  const changes = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);
  return Object.fromEntries(changes);
}

export default function EditProfileScreen({ navigation }) {
  const { handle, genres, photoUrl, bannerUrl } = useAccount().user;
  const [initialValues] = useState({ handle, genres, photoUrl, bannerUrl });
  const { mutateAsync: saveChanges, isSuccess: isSaved } = useUpdateProfile();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: initialValues,
    onSubmit: (values) => saveChanges(pickChanges(values, initialValues)),
  });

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
