import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import Avatar from '../ui/Avatar';
import Text from '../ui/Text';

const AVATAR_SIZE = 72;

/** `host` is undefined until the invitation has loaded. */
export default function InvitationHeading({ host }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.avatar}>{host && <Avatar user={host} size={AVATAR_SIZE} />}</View>
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {host ? `${formatUserName(host)} invited you` : 'You’re invited'}
      </Text>
      <Text color="muted" align="center">
        Swipe the same films, and find one that you all want tonight.
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: spacing.sm },
  avatar: {
    alignSelf: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
