import { StyleSheet, View } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { sizes, spacing } from '../../theme/tokens';
import { findFilm, listVoters } from '../../utils/sessionState';
import { formatNames } from '../../utils/sessionText';
import Poster from '../films/Poster';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import PickButton from './PickButton';

const SIDE_LABELS = { love: 'Loved by', hate: 'Hated by' };

function Side({ verdict, users }) {
  const names = formatNames(users);
  return (
    <Row accessible role="group" aria-label={`${SIDE_LABELS[verdict]} ${names}`}>
      <Icon icon={ACTION_STYLES[verdict].icon} color={verdict} size={sizes.smallIcon} />
      <Text variant="small" style={styles.text}>
        {names}
      </Text>
    </Row>
  );
}

function Clash({ session, film }) {
  const openFilm = useOpenFilm();
  return (
    <Panel style={styles.clash}>
      <Row wrap>
        <Touchable onPress={() => openFilm(film)} style={styles.film}>
          <Poster film={film} width={32} />
          <Text variant="heading" numberOfLines={2} style={styles.text}>
            {film.title}
          </Text>
        </Touchable>
        {film.id !== session.results.pick && (
          <PickButton sessionId={session.id} film={film} variant="text" style={styles.button} />
        )}
      </Row>
      <View style={styles.sides}>
        {Object.keys(SIDE_LABELS).map((verdict) => (
          <Side key={verdict} verdict={verdict} users={listVoters(session, film.id, verdict)} />
        ))}
      </View>
    </Panel>
  );
}

export default function ClashList({ session }) {
  const { clashes } = session.results;
  if (clashes.length === 0) return null;
  return (
    <Section title={clashes.length === 1 ? 'Biggest clash' : 'Biggest clashes'}>
      {clashes.map((filmId) => (
        <Clash key={filmId} session={session} film={findFilm(session, filmId)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  clash: { gap: spacing.sm, padding: spacing.md },
  film: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  button: { paddingHorizontal: spacing.xs },
  sides: { gap: spacing.xs },
});
