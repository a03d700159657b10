import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getDragTransform } from './directions';

/** Holds controls outside the stack's gesture, and moves them with the card that is dragged. */
export default function CardOverlay({ motion: { dragX, dragY }, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getDragTransform(dragX.get(), dragY.get()),
  }));
  return <Animated.View style={[styles.overlay, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
