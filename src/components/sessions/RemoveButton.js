import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { canRemoveOthers } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import { sizes, spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import IconButton from '../ui/IconButton';

/** Shown only to the host, whose own row keeps the space so that the rows line up. */
export default function RemoveButton({ session, user, onPress }) {
  const viewerId = useAccount().user.id;
  if (!canRemoveOthers(session, viewerId)) return null;
  return (
    <View style={styles.slot}>
      {user.id !== viewerId && (
        <IconButton
          icon={X}
          label={`Remove ${formatUserName(user)}`}
          isPlain
          onPress={() => onPress(user)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: sizes.touchTarget, marginHorizontal: -spacing.md },
});
