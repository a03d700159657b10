import { Platform } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../context/AppearanceContext';

// Without the native driver, which a browser lacks, each frame of the animation would be a render.
const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** Fills its width. `progress` runs from 0 to 1, and both colours are palette roles. */
export default function ProgressBar({
  label,
  progress,
  color = 'love',
  trackColor = 'border',
  height = 8,
  style,
}) {
  const colors = useColors();
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      animated={!useReducedMotion() && HAS_NATIVE_DRIVER}
      useNativeDriver
      progress={progress}
      width={null}
      height={height}
      borderWidth={0}
      borderRadius={height / 2}
      color={colors[color]}
      unfilledColor={colors[trackColor]}
      style={style}
    />
  );
}
