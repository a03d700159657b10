import { StyleSheet, View } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radii, spacing } from '../../theme/tokens';
import { joinFacts, listFilmFacts } from '../../utils/format';
import { listVoters } from '../../utils/sessionState';
import { describeLoves } from '../../utils/sessionText';
import Poster from '../films/Poster';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import AvatarRow from './AvatarRow';
import ChosenTag from './ChosenTag';

const SHORT_TITLE_LENGTH = 20;
const LONG_TITLE_LENGTH = 36;

function getTitleVariant({ length }, isCompact) {
  if (length > LONG_TITLE_LENGTH) return 'heading';
  return isCompact || length > SHORT_TITLE_LENGTH ? 'title' : 'display';
}

export default function GroupPick({ session, film }) {
  const openFilm = useOpenFilm();
  const isCompact = useIsCompact();
  const lovers = listVoters(session, film.id, 'love');
  return (
    <Touchable onPress={() => openFilm(film)} style={styles.pick}>
      <Poster film={film} width="38%" style={styles.poster} />
      <View style={styles.texts}>
        {session.chosenAt ? (
          <ChosenTag film={film} chosenAt={session.chosenAt} style={styles.tag} />
        ) : (
          <Text variant="label" color="accent">
            Tonight’s film
          </Text>
        )}
        <Text variant={getTitleVariant(film.title, isCompact)}>{film.title}</Text>
        <Text variant="small" color="muted" style={styles.facts}>
          {joinFacts(listFilmFacts(film))}
        </Text>
        <AvatarRow label="Loved by" users={lovers} size={28} />
        <Text variant="smallStrong" color="love">
          {describeLoves(lovers.length, session.participants.length)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pick: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  poster: { borderRadius: radii.md },
  texts: { flex: 1, gap: spacing.xs },
  tag: { alignSelf: 'flex-start', maxWidth: '100%' },
  facts: { marginBottom: spacing.xs },
});
