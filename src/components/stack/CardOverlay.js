import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getDragTransform } from './directions';

/** Holds controls outside the stack's gesture, and moves them with the card that is dragged. */
export default function CardOverlay({ motion: { dragX, dragY }, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getDragTransform(dragX.get(), dragY.get()),
  }));
  // In a browser, Reanimated passes 'box-none' on only as a prop, not as a style.
  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
