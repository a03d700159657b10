import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radii, shadows, spacing } from '../../theme/tokens';
import { joinFacts, listFilmFacts } from '../../utils/format';
import { describeCouplePick } from '../../utils/sessionText';
import Poster from '../films/Poster';
import ChosenTag from '../sessions/ChosenTag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function CouplePick({ session, film }) {
  const { user } = useAccount();
  const openFilm = useOpenFilm();
  const posterWidth = useIsCompact() ? 132 : 208;
  const partner = session.participants.find(({ id }) => id !== user.id);
  return (
    <View style={styles.pick}>
      <Touchable
        aria-label={`About ${film.title}`}
        onPress={() => openFilm(film)}
        style={styles.frame}
      >
        <Poster film={film} width={posterWidth} style={styles.poster} />
      </Touchable>
      {session.chosenAt && <ChosenTag film={film} chosenAt={session.chosenAt} />}
      <Text variant="display" align="center" role="heading" aria-level={2}>
        {film.title}
      </Text>
      <Text variant="small" color="muted" align="center">
        {joinFacts(listFilmFacts(film))}
      </Text>
      <Text variant="bodyStrong" align="center">
        {describeCouplePick(session.results, user, partner)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pick: { alignItems: 'center', gap: spacing.xs },
  frame: { marginBottom: spacing.sm, borderRadius: radii.lg, boxShadow: shadows.card },
  poster: { borderRadius: radii.lg },
});
