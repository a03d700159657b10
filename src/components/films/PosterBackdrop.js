import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../context/AppearanceContext';
import { applyOpacity } from '../../theme/tokens';
import PosterBlur from './PosterBlur';

const FADE_DURATION_MS = 400;
// From top to bottom. The default keeps muted text at a contrast of 4.5 over any poster.
const SCRIM_OPACITIES = [0.88, 0.92];
const VIVID_SCRIM_OPACITIES = [0.66, 0.86];

/** The film's poster, blurred and dimmed, as a Screen's `backdrop`. */
function PosterBackdrop({ film, isVivid }) {
  const { background } = useColors();
  const fadeDurationMs = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const opacities = isVivid ? VIVID_SCRIM_OPACITIES : SCRIM_OPACITIES;

  if (!film) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <PosterBlur url={film.posterUrl} fadeDurationMs={fadeDurationMs} />
      <LinearGradient
        colors={opacities.map((opacity) => applyOpacity(background, opacity))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export default memo(PosterBackdrop);
