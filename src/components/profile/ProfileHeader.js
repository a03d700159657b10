import { StyleSheet, View } from 'react-native';
import { PRODUCTS } from '../../theme/products';
import { radii, spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';
import ServerImage from '../ui/ServerImage';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

const LONG_HANDLE_LENGTH = 13;

export default function ProfileHeader({ user }) {
  const { name, icon } = PRODUCTS.premium;
  return (
    <View style={styles.header}>
      {Boolean(user.bannerUrl) && (
        <ServerImage url={user.bannerUrl} label="Banner" style={styles.banner} />
      )}
      <Row gap="md">
        <Avatar user={user} size={68} />
        <View style={styles.texts}>
          <Text
            variant={user.handle.length > LONG_HANDLE_LENGTH ? 'heading' : 'title'}
            role="heading"
            aria-level={2}
          >
            {formatUserName(user)}
          </Text>
          <Text variant="small" color="muted">
            {user.genres.join(' · ')}
          </Text>
          {user.tier === 'premium' && (
            <Tag label={name} icon={icon} color="accent" style={styles.badge} />
          )}
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  banner: { aspectRatio: 3, borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xxs },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xxs },
});
