import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, overlayColors, palettes, radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

// With less room, as under a banner on a small phone, the labels would cover the film's text.
const MIN_HEIGHT = 140;

function Direction({ icon, color, label }) {
  return (
    <Row gap="xs" style={styles.direction}>
      <Icon icon={icon} color={palettes.dark[color]} size={sizes.smallIcon} />
      <Text variant="smallStrong" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** The four directions, shown over a new user's first card. It takes no touches. */
export default function SwipeHint() {
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View
      testID="swipe-hint"
      onLayout={({ nativeEvent }) => setHasRoom(nativeEvent.layout.height >= MIN_HEIGHT)}
      style={[styles.hint, !hasRoom && styles.hidden]}
    >
      <Direction icon={ArrowUp} color="accent" label="Save for later" />
      <Row justify="space-between" style={styles.verdicts}>
        <Direction icon={ArrowLeft} color="hate" label="Hate it" />
        <Direction icon={ArrowRight} color="love" label="Love it" />
      </Row>
      <Direction icon={ArrowDown} color="muted" label="Skip if you haven’t seen it" />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.sm,
    bottom: '47%',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  verdicts: { alignSelf: 'stretch' },
  direction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: overlayColors.tag,
    backgroundColor: applyOpacity(overlayColors.shade, 0.88),
  },
  label: { color: overlayColors.text },
});
