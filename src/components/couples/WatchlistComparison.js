import Bookmark from 'lucide-react-native/icons/bookmark';
import { FlatList, View } from 'react-native';
import { useCoupleWatchlists } from '../../hooks/couples/useCouple';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { formatCount, formatUserName } from '../../utils/format';
import Poster from '../films/Poster';
import QueryView from '../states/QueryView';
import StatusMessage from '../states/StatusMessage';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import CoupleSummary from './CoupleSummary';

function FilmCell({ film, listName }) {
  const styles = useStyles();
  const openFilm = useOpenFilm();
  if (!film) return <View style={styles.column} />;
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={`${film.title}, on ${film.isCommon ? 'both lists' : listName}`}
        onPress={() => openFilm(film)}
        style={[styles.cell, film.isCommon && styles.commonCell]}
      >
        <Poster film={film} width={40} />
        <View style={styles.column}>
          <Text variant="smallStrong" numberOfLines={3}>
            {film.title}
          </Text>
          <Text variant="caption" color={film.isCommon ? 'love' : 'muted'}>
            {film.isCommon ? 'On both lists' : film.year}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

function ColumnHeading({ name, filmCount }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Text variant="heading" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" color="muted">
        {formatCount(filmCount, 'film')} saved
      </Text>
    </View>
  );
}

function pairUpFilms({ mine, theirs }) {
  const length = Math.max(mine.films.length, theirs.films.length);
  return Array.from({ length }, (_, index) => [mine.films[index], theirs.films[index]]);
}

/** The two watchlists side by side, under the couple's summary. */
export default function WatchlistComparison({ couple }) {
  const styles = useStyles();
  const query = useCoupleWatchlists();
  const handle = formatUserName(couple.partner);

  function renderHeader({ mine, theirs }) {
    return (
      <View style={styles.header}>
        <CoupleSummary
          couple={couple}
          message={`${formatCount(mine.commonCount, 'film')} on both watchlists`}
        />
        <Row>
          <ColumnHeading name="You" filmCount={mine.filmCount} />
          <ColumnHeading name={handle} filmCount={theirs.filmCount} />
        </Row>
      </View>
    );
  }

  return (
    <QueryView query={query} subject="your watchlists">
      {(watchlists) => (
        <FlatList
          data={pairUpFilms(watchlists)}
          contentContainerStyle={styles.content}
          ListHeaderComponent={renderHeader(watchlists)}
          ListEmptyComponent={
            <StatusMessage
              icon={Bookmark}
              title="Swipe up to save films"
              message="What each of you saves shows up here."
            />
          }
          renderItem={({ item: [myFilm, theirFilm] }) => (
            <Row style={styles.row}>
              <FilmCell film={myFilm} listName="your list" />
              <FilmCell film={theirFilm} listName={`${handle}’s list`} />
            </Row>
          )}
        />
      )}
    </QueryView>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.xl },
  row: { alignItems: 'stretch' },
  column: { flex: 1 },
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  commonCell: { borderColor: colors.love },
}));
