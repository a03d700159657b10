import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findParticipant, MAX_PARTICIPANTS } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import { sizes, spacing } from '../../theme/tokens';
import { formatUserName, formatPercent } from '../../utils/format';
import Button from '../ui/Button';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

// Enough for all of the viewer's own pairs.
const INITIAL_PAIR_COUNT = MAX_PARTICIPANTS - 1;

/** Returns `{ key, label, agreement, other }` rows. The viewer's own, with `other`, come first. */
function listPairRows(session, viewerId) {
  const rows = session.results.pairs.map(({ userA, userB, agreement }) => {
    const users = [userA, userB]
      .filter((id) => id !== viewerId)
      .map((id) => findParticipant(session, id));
    const other = users.length === 1 ? users[0] : null;
    const label = other ? `You & ${formatUserName(other)}` : users.map(formatUserName).join(' & ');
    return { key: `${userA}-${userB}`, label, agreement, other };
  });
  rows.sort((a, b) => (b.agreement ?? -1) - (a.agreement ?? -1));
  return [...rows.filter((row) => row.other), ...rows.filter((row) => !row.other)];
}

function PairRow({ row: { label, agreement, other } }) {
  const navigation = useNavigation();
  const hasPairPage = Boolean(useAccount().user.handle && other?.handle);
  const onPress = hasPairPage && (() => navigation.navigate('Match', { userId: other.id }));
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...(onPress && { onPress })}>
      <Row>
        <View style={styles.label}>
          <Text numberOfLines={2}>{label}</Text>
        </View>
        <Text variant="bodyStrong">{formatPercent(agreement)}</Text>
      </Row>
      <View aria-hidden>
        <ProgressBar label="Agreement" progress={(agreement ?? 0) / 100} height={6} />
      </View>
    </Container>
  );
}

export default function PairAgreements({ session }) {
  const rows = listPairRows(session, useAccount().user.id);
  const [shownCount, setShownCount] = useState(INITIAL_PAIR_COUNT);
  return (
    <Section title="Agreement">
      <View>
        {rows.slice(0, shownCount).map((row) => (
          <PairRow key={row.key} row={row} />
        ))}
      </View>
      {rows.length > shownCount && (
        <Button
          label={`Show all ${rows.length} pairs`}
          variant="text"
          onPress={() => setShownCount(rows.length)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  label: { flex: 1 },
});
