import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { COMMIT_DISTANCE, getDragTransform } from './directions';

/** Moves its children with the card that is dragged, and fades them out to uncover the stamp. */
export default function CardOverlay({ motion: { dragX, dragY }, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      Math.hypot(dragX.get(), dragY.get()),
      [0, COMMIT_DISTANCE],
      [1, 0],
      'clamp',
    ),
    transform: getDragTransform(dragX.get(), dragY.get()),
  }));
  // In a browser, Reanimated passes 'box-none' on only as a prop, not as a style.
  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
