import Heart from 'lucide-react-native/icons/heart';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

const AVATAR_SIZE = 64;
const LONG_TITLE_LENGTH = 24;

/** The user beside their `partner`, or beside an empty place, above a title and a message. */
export default function PartnerAvatars({ partner, title, message }) {
  const styles = useStyles();
  const { user } = useAccount();
  return (
    <View style={styles.container}>
      <Row gap="md" justify="center" style={styles.avatars}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <Icon icon={Heart} color="primary" size={24} isFilled={Boolean(partner)} />
        {partner ? (
          <Avatar user={partner} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.placeholder}>
            <Icon icon={UserPlus} color="muted" size={24} />
          </View>
        )}
      </Row>
      <Text
        variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        align="center"
        role="heading"
        aria-level={2}
      >
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: spacing.xs },
  avatars: { marginBottom: spacing.sm },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
}));
