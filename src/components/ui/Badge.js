import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import Text from './Text';

const MAX_COUNT = 9;

/** A count of new things. Its parent's label must state the count for screen readers. */
export default function Badge({ count, style }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, count > MAX_COUNT && styles.wide, style]}>
      <Text variant="caption" color="onPrimary" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  wide: { width: spacing.xl },
}));
