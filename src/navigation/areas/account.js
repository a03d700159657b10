import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import EditProfileScreen from '../../screens/account/EditProfileScreen';

export const screens = [
  { name: 'EditProfile', path: 'app/edit-profile', component: EditProfileScreen },
  { name: 'DeleteAccount', path: 'app/delete-account', component: DeleteAccountScreen },
];
