import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { palettes, radii, spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import { ACTION_DIRECTIONS, COMMIT_DISTANCE, readDrag } from './directions';

const FADE_IN_DISTANCE = 20;
const ROTATIONS = { right: '-12deg', left: '12deg', up: '-4deg', down: '4deg' };

/** The word that grows on a card while it is dragged by `x` and `y` towards `action`. */
function Stamp({ action, label, x, y }) {
  const direction = ACTION_DIRECTIONS[action];
  const animatedStyle = useAnimatedStyle(() => {
    const drag = readDrag(x.get(), y.get());
    const distance = drag.direction === direction ? drag.distance : 0;
    const progress = interpolate(distance, [FADE_IN_DISTANCE, COMMIT_DISTANCE], [0, 1], 'clamp');
    return {
      opacity: progress,
      transform: [{ rotate: ROTATIONS[direction] }, { scale: 0.7 + 0.4 * progress }],
    };
  });
  const backgroundColor = palettes.dark[ACTION_STYLES[action].color];

  return (
    <Animated.View
      aria-hidden
      style={[styles.stamp, styles[direction], { backgroundColor }, animatedStyle]}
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
  right: { top: '22%', left: spacing.xl },
  left: { top: '22%', right: spacing.xl },
  up: { top: '52%', alignSelf: 'center' },
  down: { top: '22%', alignSelf: 'center' },
  label: { letterSpacing: 2, textTransform: 'uppercase' },
});
