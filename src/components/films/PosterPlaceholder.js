import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DISPLAY_FONT, palettes, radii } from '../../theme/tokens';

// For a cached film without `posterColors`.
const DEFAULT_COLORS = {
  background: palettes.dark.raised,
  accent: palettes.dark.border,
  foreground: palettes.dark.accent,
};
const LINE_HEIGHT = 1.15;

/** Returns the font size, as a fraction of the poster's width, at which `title` fits its box. */
function getRelativeFontSize(title) {
  const longestWordLength = Math.max(...title.split(' ').map((word) => word.length));
  return Math.min(0.15, Math.max(0.05, 1.3 / longestWordLength), Math.sqrt(0.28 / title.length));
}

/** Fills its parent with the colours of the film's poster, and the title where the poster has it. */
export default function PosterPlaceholder({ film }) {
  const [width, setWidth] = useState(0);
  const { background, accent, foreground } = film.posterColors ?? DEFAULT_COLORS;
  const fontSize = width * getRelativeFontSize(film.title);

  return (
    <View
      aria-hidden
      testID="poster-placeholder"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, { backgroundColor: background }]}
    >
      <View style={[styles.disc, { backgroundColor: accent }]} />
      {width > 0 && (
        <View style={styles.titleBox}>
          <Text
            allowFontScaling={false}
            style={[
              styles.title,
              { color: foreground, fontSize, lineHeight: fontSize * LINE_HEIGHT },
            ]}
          >
            {film.title}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: '30%',
    left: '20%',
    width: '60%',
    height: '40%',
    borderRadius: radii.pill,
  },
  titleBox: {
    position: 'absolute',
    top: '4%',
    left: '8%',
    width: '84%',
    height: '24%',
    justifyContent: 'center',
  },
  title: { fontFamily: DISPLAY_FONT, textAlign: 'center' },
});
