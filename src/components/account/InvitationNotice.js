import { useLinkingURL } from 'expo-linking';
import Swords from 'lucide-react-native/icons/swords';
import { parseCode } from '../../../rules/codes.js';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

/** Tells someone who opened a session's link that signing in leads there. */
export default function InvitationNotice() {
  const code = parseCode(useLinkingURL() ?? '');
  if (!code) return null;
  return (
    <ListRow
      leading={<Icon icon={Swords} color="accent" />}
      title="You’re invited"
      subtitle={`Sign in and we’ll take you straight to session ${code}.`}
    />
  );
}
