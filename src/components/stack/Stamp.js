import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { palettes, radii, spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import { COMMIT_DISTANCE, readDrag } from './directions';

const FADE_IN_DISTANCE = 20;
const ROTATIONS = { love: '-12deg', hate: '12deg', save: '-4deg', skip: '4deg' };

/** The word that grows on a card while it is dragged by `x` and `y` towards `action`. */
function Stamp({ action, label, x, y }) {
  const animatedStyle = useAnimatedStyle(() => {
    const drag = readDrag(x.get(), y.get());
    const distance = drag.action === action ? drag.distance : 0;
    const progress = interpolate(distance, [FADE_IN_DISTANCE, COMMIT_DISTANCE], [0, 1], 'clamp');
    return {
      opacity: progress,
      transform: [{ rotate: ROTATIONS[action] }, { scale: 0.7 + 0.4 * progress }],
    };
  });
  const backgroundColor = palettes.dark[ACTION_STYLES[action].color];

  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[action], { backgroundColor }, animatedStyle]}
    >
      <Text variant="display" color="onPrimary" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Animated.View>
  );
}

export default memo(Stamp);

// Each stamp is on the side that stays on screen longest.
const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  love: { top: '22%', left: spacing.xl },
  hate: { top: '22%', right: spacing.xl },
  save: { top: '52%', alignSelf: 'center' },
  skip: { top: '22%', alignSelf: 'center' },
  label: { letterSpacing: 2, textTransform: 'uppercase' },
});
