import { StyleSheet, View } from 'react-native';
import { isLoveOrHate } from '../../../rules/swipes.js';
import { formatPercent } from '../../utils/format';
import Panel from '../ui/Panel';
import Text from '../ui/Text';

// With fewer verdicts, the estimate says more about the film than about the user.
const MIN_VERDICT_COUNT = 10;

/** How likely the user is to love `film`, a film detail, until they give it a verdict. */
export default function LoveChance({
  film: { loveChance, reason, myVerdict, myVerdictCount = 0 },
}) {
  if (myVerdictCount < MIN_VERDICT_COUNT || isLoveOrHate(myVerdict)) return null;
  const isLikely = loveChance >= 50;
  return (
    <Panel accessible style={styles.panel}>
      <Text variant="display" color={isLikely ? 'love' : 'hate'}>
        {formatPercent(loveChance)}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong">Chance you’ll love it</Text>
        <Text variant="small" color="muted">
          {isLikely ? reason : 'Going by your verdicts so far'}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
