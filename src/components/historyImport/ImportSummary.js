import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { formatCount, formatDate } from '../../utils/format';
import Text from '../ui/Text';
import ImportOutcomes from './ImportOutcomes';

function getHeadline({ id, service, createdAt, loved, hated, seen, saved }) {
  if (id) {
    return { title: 'Your films are in', detail: `From ${service}, ${formatDate(createdAt)}` };
  }
  if (loved + hated + seen + saved > 0) {
    return { title: 'Nothing new', detail: 'You’ve already brought everything in that file.' };
  }
  return { title: 'Nothing to bring', detail: 'We found none of that file’s titles.' };
}

export default function ImportSummary({ summary }) {
  const { overriddenCount, nonFilmCount } = summary;
  const { title, detail } = getHeadline(summary);
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <View role="status">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted">{detail}</Text>
      </View>
      <ImportOutcomes counts={summary} />
      {overriddenCount > 0 && (
        <Text variant="small" color="muted">
          On {formatCount(overriddenCount, 'film')}, we kept what you said in Thumbwar.
        </Text>
      )}
      {nonFilmCount > 0 && (
        <Text variant="small" color="muted">
          We left out {formatCount(nonFilmCount, 'TV show or game', 'TV shows and games')}.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
