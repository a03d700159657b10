import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CARD_EXIT_DURATION_MS, sizes } from '../../theme/tokens';
import { DIRECTION_VECTORS, getDragTransform } from './directions';
import Stamp from './Stamp';
import { EXIT_SLOT_COUNT } from './useStackMotion';

// Reanimated skips these animations when the system asks for reduced motion.
const EXIT_TIMING = { duration: CARD_EXIT_DURATION_MS, easing: Easing.out(Easing.quad) };
const RISE_TIMING = { duration: 180 };
const COVERED_SCALE = 0.95;
const DEFAULT_EXIT = { direction: 'down', x: 0, y: 0 };

/** The card's offset on one axis: the drag while it is on top, plus its exit or its return. */
function useCardOffset({ axis, index, motion, exitProgress, exitDistance }) {
  const { topIndex, exits } = motion;
  const drag = axis === 'x' ? motion.dragX : motion.dragY;
  return useDerivedValue(() => {
    const exit = exits.get()[index % EXIT_SLOT_COUNT] ?? DEFAULT_EXIT;
    const exitOffset = exitProgress.get() * DIRECTION_VECTORS[exit.direction][axis] * exitDistance;
    if (index < topIndex.get()) return exit[axis] + exitOffset;
    return index === topIndex.get() ? drag.get() + exitOffset : exitOffset;
  });
}

/**
 * True once the card is off the screen. It is React state, because Reanimated before 4.5.3, which
 * Expo Go bundles, can restore a stale animated style after a pause.
 */
function useHasLeft(exitProgress) {
  const [hasLeft, setHasLeft] = useState(false);
  useAnimatedReaction(
    () => exitProgress.get() === 1,
    (isOffScreen, wasOffScreen) => {
      if (isOffScreen !== wasOffScreen) scheduleOnRN(setHasLeft, isOffScreen);
    },
  );
  return hasLeft;
}

/** Moves one card of the stack. `card.labels` has the stamp of each action. */
function AnimatedCard({ card, index, motion, renderCard }) {
  const { topIndex } = motion;
  const windowSize = useWindowDimensions();
  const exitProgress = useDerivedValue(() =>
    withTiming(index < topIndex.get() ? 1 : 0, EXIT_TIMING),
  );
  const scale = useDerivedValue(() =>
    withTiming(index > topIndex.get() ? COVERED_SCALE : 1, RISE_TIMING),
  );
  const movement = { index, motion, exitProgress };
  const x = useCardOffset({ ...movement, axis: 'x', exitDistance: 1.4 * sizes.column });
  const y = useCardOffset({ ...movement, axis: 'y', exitDistance: windowSize.height });
  const hasLeft = useHasLeft(exitProgress);

  const animatedStyle = useAnimatedStyle(() => ({
    // A card that two others cover is not drawn.
    opacity: index > topIndex.get() + 1 ? 0 : 1,
    transform: [...getDragTransform(x.get(), y.get()), { scale: scale.get() }],
  }));

  if (hasLeft) return null;
  return (
    <Animated.View testID={`card-${index}`} style={[styles.card, animatedStyle]}>
      {renderCard(card)}
      {Object.entries(card.labels).map(([action, label]) => (
        <Stamp key={action} action={action} label={label} x={x} y={y} />
      ))}
    </Animated.View>
  );
}

export default memo(AnimatedCard);

const styles = StyleSheet.create({
  // A layer of its own lets a browser move the card without repainting it.
  card: { flex: 1, willChange: 'transform' },
});
