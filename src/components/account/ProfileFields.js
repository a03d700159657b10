import { useWatch } from 'react-hook-form';
import { handleSchema } from '../../../rules/schemas/accounts.js';
import { useAccount } from '../../context/AccountContext';
import PhotoAccessNotice from '../photos/PhotoAccessNotice';
import PhotoField from '../photos/PhotoField';
import Avatar from '../ui/Avatar';
import FormField from '../ui/FormField';
import GenrePicker from './GenrePicker';

const AVATAR_SIZE = 68;

/** The fields of every profile: photo, handle and genres. */
export default function ProfileFields({ control }) {
  const { id } = useAccount().user;
  const { data: handle } = handleSchema.safeParse(useWatch({ control, name: 'handle' }));

  return (
    <>
      <PhotoField
        control={control}
        name="photoUrl"
        label="Photo"
        renderPreview={(photoUrl) => <Avatar user={{ id, handle, photoUrl }} size={AVATAR_SIZE} />}
      />
      <PhotoAccessNotice />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        hint="3 to 20 letters, digits or underscores. Friends find you by it."
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
      />
      <GenrePicker control={control} />
    </>
  );
}
