import { StyleSheet } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Poster from './Poster';

/** A poster with its title and an optional `caption`, which opens Film detail. */
export default function FilmTile({ film, caption, style }) {
  const openFilm = useOpenFilm();
  return (
    <Touchable onPress={() => openFilm(film)} style={[styles.tile, style]}>
      <Poster film={film} width="100%" style={styles.poster} />
      <Text variant="smallStrong" numberOfLines={2}>
        {film.title}
      </Text>
      {Boolean(caption) && (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xxs },
  poster: { marginBottom: spacing.xs },
});
