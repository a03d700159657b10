import { StyleSheet, View } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { spacing } from '../../theme/tokens';
import Poster from '../films/Poster';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Heads a panel of takes with their film, and with the panel's `rank` if it has one. */
export default function FilmLink({ film, rank, caption = film.year }) {
  const openFilm = useOpenFilm();
  const label = [rank && `Number ${rank}`, film.title, caption].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => openFilm(film)} style={styles.link}>
      <Poster film={film} width={40} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {film.title}
        </Text>
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </View>
      {Boolean(rank) && (
        <Text variant="title" color="accent">
          #{rank}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
