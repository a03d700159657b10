import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_TO_BUTTON_RATIO = 0.45;

/** A round button. `label` is for screen readers, and `isPlain` leaves out the disc. */
export default function IconButton({
  icon,
  label,
  color = 'muted',
  size = sizes.touchTarget,
  badgeCount = 0,
  isPlain,
  isFilled,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.disc, { width: size, height: size }, style]}
      {...props}
    >
      <Icon
        icon={icon}
        color={color}
        isFilled={isFilled}
        size={Math.round(size * ICON_TO_BUTTON_RATIO)}
      />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disc: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
}));
