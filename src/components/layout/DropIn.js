import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

const INPUT_DELAY_MS = 500;

/** Slides in over the screen. At first, taps go on to what it covers, at which they were aimed. */
export default function DropIn({ children }) {
  const insets = useSafeAreaInsets();
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      role="alert"
      entering={SlideInUp}
      style={[styles.overlay, !acceptsTaps && styles.untouchable, { top: insets.top + spacing.sm }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.sm, right: spacing.sm },
  untouchable: { pointerEvents: 'none' },
});
