import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import Section from '../ui/Section';
import Text from '../ui/Text';

const REASON_TEXTS = {
  ambiguous: 'More than one film has this title',
  invalid_encoding: 'Save the file as “CSV UTF-8” to keep its accents',
  no_year: 'No year in the file',
};

function renderTitle({ item: { title, year, reason } }) {
  return (
    <Text style={styles.title}>
      {title} <Text color="muted">{[year, REASON_TEXTS[reason]].filter(Boolean).join(' · ')}</Text>
    </Text>
  );
}

/** Scrolls `children`, then the titles that an import left out, which can be thousands. */
export default function NotFoundList({ summary: { notFound, notFoundCount }, children }) {
  const unlistedCount = notFoundCount - notFound.length;
  return (
    <FlatList
      data={notFound}
      renderItem={renderTitle}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {notFoundCount > 0 && (
            <Section title={`${formatCount(notFoundCount, 'title')} we don’t have`} />
          )}
        </View>
      }
      ListFooterComponent={
        unlistedCount > 0 && <Text color="muted">And {unlistedCount.toLocaleString()} more</Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.xl, marginBottom: spacing.xs },
  title: { paddingVertical: spacing.xs },
});
