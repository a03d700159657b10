import { StyleSheet, View } from 'react-native';
import { MIN_OVERLAP } from '../../../rules/matches.js';
import { formatCount } from '../../utils/format';
import Panel from '../ui/Panel';
import Text from '../ui/Text';
import ScoreRing from './ScoreRing';

const SCORE_PHRASES = [
  { minScore: 90, phrase: 'Practically one person' },
  { minScore: 80, phrase: 'Safe to hand them the remote' },
  { minScore: 70, phrase: 'More alike than not' },
  { minScore: 50, phrase: 'Plenty to argue about' },
  { minScore: 0, phrase: 'Opposite ends of the sofa' },
];

function describeScore(score) {
  if (score === null) return `A score needs ${MIN_OVERLAP} films in common`;
  return SCORE_PHRASES.find(({ minScore }) => score >= minScore).phrase;
}

export default function PairSummary({ pair: { score, overlap, isMatch } }) {
  // The server withholds the comparison from someone who only shares a Tribe.
  if (overlap === null) {
    return (
      <Panel>
        <Text variant="heading">Not a match yet</Text>
        <Text color="muted">Play a session together to see how your tastes compare.</Text>
      </Panel>
    );
  }
  return (
    <Panel style={styles.panel}>
      <ScoreRing score={score} color={isMatch ? 'love' : 'accent'} isLarge />
      <View style={styles.texts}>
        <Text variant="heading">{describeScore(score)}</Text>
        <Text color="muted">{formatCount(overlap, 'film')} in common</Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
