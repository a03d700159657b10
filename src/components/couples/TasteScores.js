import { useAccount } from '../../context/AccountContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { formatUserName, formatPercent } from '../../utils/format';
import { describeTasteWinner } from '../../utils/sessionText';
import Avatar from '../ui/Avatar';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';

export default function TasteScores({ session: { participants, results } }) {
  const styles = useStyles();
  const { user } = useAccount();
  const partner = participants.find(({ id }) => id !== user.id);
  return (
    <Section title="Taste score">
      <Row>
        {[user, partner].map((person) => (
          <Panel
            key={person.id}
            style={[styles.score, person.id === results.winnerId && styles.winner]}
          >
            <Avatar user={person} size={40} />
            <Text variant="title">{formatPercent(results.tasteScores[person.id])}</Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {formatUserName(person)}
            </Text>
          </Panel>
        ))}
      </Row>
      {results.pick !== null && (
        <Text variant="bodyStrong" align="center">
          {describeTasteWinner(results, partner)}
        </Text>
      )}
      <Text variant="small" color="muted" align="center">
        The share of your loves that the other loved too.
      </Text>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  score: { flex: 1, alignItems: 'center', gap: spacing.xxs, padding: spacing.md },
  winner: { borderColor: colors.primary },
}));
