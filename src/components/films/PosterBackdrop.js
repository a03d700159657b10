import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../context/AppearanceContext';
import { applyOpacity } from '../../theme/tokens';
import ServerImage from '../ui/ServerImage';

const BLUR_RADIUS = 48;
const FADE_DURATION_MS = 450;

/** The film's poster, blurred and dimmed, as a Screen's `backdrop`. */
export default function PosterBackdrop({ film }) {
  const { background } = useColors();
  const transition = useReducedMotion() ? 0 : FADE_DURATION_MS;
  if (!film) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ServerImage
        url={film.posterUrl}
        blurRadius={BLUR_RADIUS}
        transition={transition}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[applyOpacity(background, 0.72), applyOpacity(background, 0.9)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
