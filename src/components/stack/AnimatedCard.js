import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { sizes } from '../../theme/tokens';
import { DIRECTION_VECTORS, getDragTransform } from './directions';
import Stamp from './Stamp';
import { EXIT_SLOT_COUNT } from './useStackMotion';

// Reanimated skips this animation when the system asks for reduced motion.
const EXIT_TIMING = { duration: 260, easing: Easing.out(Easing.quad) };
const DEFAULT_EXIT = { direction: 'down', x: 0, y: 0 };

/** The card's offset on one axis: the drag while it is on top, plus its flight out or back. */
function useCardOffset({ axis, index, motion, exitProgress, exitDistance }) {
  const { topIndex, exits } = motion;
  const drag = axis === 'x' ? motion.dragX : motion.dragY;
  return useDerivedValue(() => {
    const exit = exits.get()[index % EXIT_SLOT_COUNT] ?? DEFAULT_EXIT;
    const flight = exitProgress.get() * DIRECTION_VECTORS[exit.direction][axis] * exitDistance;
    if (index < topIndex.get()) return exit[axis] + flight;
    return index === topIndex.get() ? drag.get() + flight : flight;
  });
}

/** Moves one card of the stack. `labels` has the stamp of each action. */
export default function AnimatedCard({ index, motion, labels, children }) {
  const { topIndex } = motion;
  const windowSize = useWindowDimensions();
  const exitProgress = useDerivedValue(() =>
    withTiming(index < topIndex.get() ? 1 : 0, EXIT_TIMING),
  );
  const card = { index, motion, exitProgress };
  const x = useCardOffset({ ...card, axis: 'x', exitDistance: 1.4 * sizes.column });
  const y = useCardOffset({ ...card, axis: 'y', exitDistance: windowSize.height });

  const animatedStyle = useAnimatedStyle(() => ({
    // A card that has left, or that two others cover, is not drawn.
    opacity: exitProgress.get() === 1 || index > topIndex.get() + 1 ? 0 : 1,
    transform: getDragTransform(x.get(), y.get()),
  }));

  return (
    <Animated.View style={[styles.card, animatedStyle]}>
      {children}
      {Object.entries(labels).map(([action, label]) => (
        <Stamp key={action} action={action} label={label} x={x} y={y} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A layer of its own lets a browser move the card without repainting it.
  card: { flex: 1, willChange: 'transform' },
});
