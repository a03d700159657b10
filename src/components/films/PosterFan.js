import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows } from '../../theme/tokens';
import Poster, { POSTER_ASPECT_RATIO } from './Poster';

const TILT_DEGREES = 11;
// Fractions of one poster's width or height.
const HORIZONTAL_STEP = 0.74;
const VERTICAL_STEP = 0.06;
const TILT_MARGIN = 0.3;

/**
 * Posters, fanned out as large as the free space allows, with `children` on top. Each of `sources`
 * is a bundled image, or `{ film }`.
 */
export default function PosterFan({ sources, children }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const widthInPosters = 1 + (sources.length - 1) * HORIZONTAL_STEP + TILT_MARGIN;
  const width = Math.min(area.width / widthInPosters, area.height * 0.82 * POSTER_ASPECT_RATIO);
  const height = width / POSTER_ASPECT_RATIO;

  function getPosterStyle(index) {
    const offset = index - (sources.length - 1) / 2;
    return {
      width,
      height,
      zIndex: offset === 0 ? 1 : 0,
      transform: [
        { translateX: offset * width * HORIZONTAL_STEP },
        { translateY: (Math.abs(offset) - 0.5) * height * VERTICAL_STEP },
        { rotate: `${Math.sign(offset) * TILT_DEGREES}deg` },
      ],
    };
  }

  return (
    <View aria-hidden style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {sources.map((source, index) => (
        <View key={index} style={[styles.poster, getPosterStyle(index)]}>
          {source.film ? (
            <Poster film={source.film} style={styles.image} />
          ) : (
            <Image source={source} accessibilityLabel="" style={styles.image} />
          )}
        </View>
      ))}
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  poster: { position: 'absolute', borderRadius: radii.md, boxShadow: shadows.card },
  image: { flex: 1, borderRadius: radii.md },
  overlay: { zIndex: 2 },
});
