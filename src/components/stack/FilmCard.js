import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { applyOpacity, overlayColors, palettes, radii, spacing } from '../../theme/tokens';
import { formatLeads, joinFacts, listFilmFacts } from '../../utils/format';
import FilmFacts from '../films/FilmFacts';
import Poster, { POSTER_ASPECT_RATIO } from '../films/Poster';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

const LONG_TITLE_LENGTH = 36;
const COMPACT_LONG_TITLE_LENGTH = 20;
const MAX_GENRE_COUNT = 3;
const MAX_FONT_SCALE = 1.3;
const SHADE_COLORS = [0, 0.3, 0.88].map((opacity) => applyOpacity(overlayColors.shade, opacity));
const TEXT_BACKGROUND_COLORS = [SHADE_COLORS.at(-1), overlayColors.shade, overlayColors.shade];

/** A compact card has no room for tags, so its first line has the facts beside the genres. */
function CardHeading({ film, isCompact }) {
  const facts = isCompact ? listFilmFacts(film, { genreCount: MAX_GENRE_COUNT }) : film.genres;
  const isLongTitle =
    film.title.length > (isCompact ? COMPACT_LONG_TITLE_LENGTH : LONG_TITLE_LENGTH);
  const leads = formatLeads(film);
  return (
    <View>
      {facts.length > 0 && (
        <Text
          variant="caption"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.mutedText}
        >
          {joinFacts(facts)}
        </Text>
      )}
      <Text
        variant={isLongTitle ? 'heading' : 'title'}
        numberOfLines={4}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {film.title}
      </Text>
      {leads !== '' && (
        <Text
          variant="smallStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {leads}
        </Text>
      )}
    </View>
  );
}

/** A film's face in the stack. `note` is a short remark above its title. */
function FilmCard({ film, note }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.card}>
      <Poster film={film} priority="high" loading="eager" style={styles.poster} />
      <LinearGradient
        colors={SHADE_COLORS}
        style={isCompact ? styles.compactShade : styles.shade}
      />
      <LinearGradient
        colors={TEXT_BACKGROUND_COLORS}
        style={[styles.texts, isCompact && styles.compactTexts]}
      >
        {note && <Tag label={note} isOverlay style={styles.note} />}
        <CardHeading film={film} isCompact={isCompact} />
        {!isCompact && <FilmFacts film={film} isOverlay />}
        <Text
          variant={isCompact ? 'small' : 'body'}
          numberOfLines={5}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.mutedText, styles.synopsis]}
        >
          {film.synopsis}
        </Text>
      </LinearGradient>
    </View>
  );
}

export default memo(FilmCard);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    backgroundColor: overlayColors.shade,
  },
  // Full width in a card of any shape, so that the poster's title is never cropped.
  poster: { position: 'absolute', top: 0, width: '100%', aspectRatio: POSTER_ASPECT_RATIO },
  shade: { height: 72 },
  compactShade: { height: 40 },
  // A card that is too short for its text clips the synopsis, and keeps the title.
  texts: { maxHeight: '100%', gap: spacing.sm, padding: spacing.lg + spacing.xs, paddingTop: 0 },
  synopsis: { flexShrink: 1 },
  compactTexts: { gap: spacing.xs, padding: spacing.md },
  note: { alignSelf: 'flex-start' },
  text: { color: overlayColors.text },
  mutedText: { color: overlayColors.muted },
});
