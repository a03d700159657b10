import { StyleSheet, View } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { sizes, spacing } from '../../theme/tokens';
import { findFilm, listVoters } from '../../utils/sessionState';
import Poster from '../films/Poster';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import AvatarRow from './AvatarRow';

const SHOWN_CLASH_COUNT = 3;
const SIDE_LABELS = { love: 'Loved by', hate: 'Hated by' };

function Clash({ session, film }) {
  const openFilm = useOpenFilm();
  return (
    <Touchable onPress={() => openFilm(film)}>
      <Panel style={styles.clash}>
        <Poster film={film} width={40} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {film.title}
          </Text>
          <Row wrap style={styles.sides}>
            {Object.entries(SIDE_LABELS).map(([verdict, label]) => (
              <Row key={verdict} style={styles.side}>
                <Icon icon={ACTION_STYLES[verdict].icon} color={verdict} size={sizes.smallIcon} />
                <AvatarRow label={label} users={listVoters(session, film.id, verdict)} />
              </Row>
            ))}
          </Row>
        </View>
      </Panel>
    </Touchable>
  );
}

export default function ClashList({ session }) {
  const filmIds = session.results.clashes.slice(0, SHOWN_CLASH_COUNT);
  if (filmIds.length === 0) return null;
  return (
    <Section title={filmIds.length === 1 ? 'Biggest clash' : 'Biggest clashes'}>
      {filmIds.map((filmId) => (
        <Clash key={filmId} session={session} film={findFilm(session, filmId)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  clash: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  sides: { columnGap: spacing.lg, rowGap: spacing.xs },
  side: { maxWidth: '100%' },
});
