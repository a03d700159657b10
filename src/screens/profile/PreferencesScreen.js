import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import OperatorLinks from '../../components/account/OperatorLinks';
import Screen from '../../components/layout/Screen';
import SettingsLink from '../../components/profile/SettingsLink';
import Button from '../../components/ui/Button';
import RadioChips from '../../components/ui/RadioChips';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useAccount } from '../../context/AccountContext';
import { useAppearance } from '../../context/AppearanceContext';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Automatic' },
];

export default function PreferencesScreen() {
  const { user, signOut } = useAccount();
  const { preference, setPreference } = useAppearance();

  return (
    <Screen title="Settings" scrolls>
      <Section title="Appearance">
        <RadioChips
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preference}
          onChange={setPreference}
        />
      </Section>
      <Section title="Thumbwar">
        <SettingsLink icon={Crown} title="Subscription" screen="Subscription" />
        <SettingsLink icon={Ban} title="Blocked users" screen="BlockList" />
        {user.isModerator && (
          <SettingsLink icon={ShieldCheck} title="Moderation" screen="Moderation" />
        )}
        <SettingsLink icon={Info} title="Credits" screen="Credits" />
      </Section>
      <Section title="Account">
        {Boolean(user.email) && <Text color="muted">{user.email}</Text>}
        <SettingsLink icon={Trash} title="Delete my data" screen="DeleteAccount" />
        <Button label="Sign out" icon={LogOut} variant="secondary" onPress={signOut} />
      </Section>
      <OperatorLinks />
    </Screen>
  );
}
