import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../context/AppearanceContext';
import { applyOpacity, sizes } from '../../theme/tokens';
import ServerImage from '../ui/ServerImage';

// Blurring a thumbnail and scaling it up costs far less than blurring the whole screen.
const THUMBNAIL = { width: 40, height: 60 };
// iOS blurs the full-size picture, and the others blur it at the view's size.
const BLUR_RADIUS = Platform.select({ ios: 96, default: 4 });
// Puts the blur's faded edges outside the screen.
const OVERSCAN = 1.3;
const FADE_DURATION_MS = 450;
// From top to bottom. The default keeps muted text at a contrast of 4.5 over any poster.
const SCRIM_OPACITIES = [0.88, 0.92];
const VIVID_SCRIM_OPACITIES = [0.66, 0.86];

/** The film's poster, blurred and dimmed, as a Screen's `backdrop`. */
export default function PosterBackdrop({ film, isVivid }) {
  const { background } = useColors();
  const { height } = useWindowDimensions();
  const transition = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const opacities = isVivid ? VIVID_SCRIM_OPACITIES : SCRIM_OPACITIES;
  const scale = OVERSCAN * Math.max(height / THUMBNAIL.height, sizes.column / THUMBNAIL.width);

  if (!film) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.thumbnail, { transform: [{ scale }] }]}>
        <ServerImage
          url={film.posterUrl}
          blurRadius={BLUR_RADIUS}
          transition={transition}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <LinearGradient
        colors={opacities.map((opacity) => applyOpacity(background, opacity))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: THUMBNAIL.width, height: THUMBNAIL.height },
});
