import { StyleSheet, View } from 'react-native';
import { useSessionList } from '../../hooks/sessions/useSessionLists';
import { spacing } from '../../theme/tokens';
import QueryList from '../states/QueryList';
import Section from '../ui/Section';
import Text from '../ui/Text';
import SessionRow from './SessionRow';

/** The list of finished sessions. `children` go above it, and scroll with it. */
export default function PastResults({ ref, footer, children }) {
  return (
    <QueryList
      ref={ref}
      query={useSessionList('finished')}
      subject="your sessions"
      header={
        <View style={styles.header}>
          {children}
          <Section title="Past results" />
        </View>
      }
      footer={footer}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => <SessionRow summary={item} />}
      empty={<Text color="muted">Finish a session, and its pick is kept here.</Text>}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl } });
