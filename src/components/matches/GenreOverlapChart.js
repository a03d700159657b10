import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../utils/format';
import Panel from '../ui/Panel';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

const MAX_GENRE_COUNT = 6;

/** The agreement in the genres where two people have most films in common. */
export default function GenreOverlapChart({ genreOverlap }) {
  const rows = genreOverlap.slice(0, MAX_GENRE_COUNT).sort((a, b) => b.agreement - a.agreement);
  return (
    <Panel>
      {rows.map(({ genre, agreement }) => (
        <Row key={genre}>
          <Text variant="small" style={styles.genre}>
            {genre}
          </Text>
          <View style={styles.bar}>
            <ProgressBar label={`Agreement on ${genre}`} progress={agreement / 100} />
          </View>
          <Text variant="small" color="muted" align="right" style={styles.percent}>
            {formatPercent(agreement)}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  genre: { minWidth: 86 },
  bar: { flex: 1 },
  percent: { minWidth: 38 },
});
