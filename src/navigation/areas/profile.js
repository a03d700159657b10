import CircleUser from 'lucide-react-native/icons/circle-user';
import BlockListScreen from '../../screens/profile/BlockListScreen';
import CreditsScreen from '../../screens/profile/CreditsScreen';
import MyProfileScreen from '../../screens/profile/MyProfileScreen';
import PreferencesScreen from '../../screens/profile/PreferencesScreen';
import SubscriptionScreen from '../../screens/profile/SubscriptionScreen';

export const tab = {
  name: 'Profile',
  path: 'app/profile',
  component: MyProfileScreen,
  icon: CircleUser,
};

export const screens = [
  { name: 'Settings', path: 'app/settings', component: PreferencesScreen },
  { name: 'Subscription', path: 'app/subscription', component: SubscriptionScreen },
  { name: 'BlockList', path: 'app/blocked', component: BlockListScreen },
  { name: 'Credits', path: 'app/credits', component: CreditsScreen },
];
