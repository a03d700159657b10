import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { sizes, spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

const MAX_CAPTION_SCALE = 1.15;

/** One button of SwipeControls. `isLarge` is for Love and Hate. */
export default function SwipeButton({ label, color, isLarge, hasCaption, ...props }) {
  const colors = useColors();
  const largeSize = useIsCompact() ? 54 : 64;
  const size = isLarge ? largeSize : sizes.touchTarget;

  return (
    <View style={[styles.column, { width: size }]}>
      <IconButton
        label={label}
        color={color}
        size={size}
        isRepeatable
        style={[
          { marginVertical: (largeSize - size) / 2 },
          isLarge && { borderColor: colors[color], borderWidth: 1.5 },
        ]}
        {...props}
      />
      {hasCaption && (
        <Text
          aria-hidden
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={styles.caption}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xxs },
  // It overflows its column, so that its length does not move the buttons.
  caption: { width: 2 * sizes.touchTarget },
});
