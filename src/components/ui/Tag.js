import { createStyleHook } from '../../theme/createStyleHook';
import { overlayColors, radii, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A small pill that states a fact. `isOverlay` is for use on top of a poster. */
export default function Tag({ label, icon, color = 'text', isOverlay, style }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.tag, isOverlay && styles.overlay, style]}>
      {icon && <Icon icon={icon} color={isOverlay ? overlayColors.text : color} size={13} />}
      <Text variant="caption" color={color} style={isOverlay && styles.overlayText}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  tag: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  overlay: { backgroundColor: overlayColors.tag },
  overlayText: { color: overlayColors.text },
}));
