import { StyleSheet, View } from 'react-native';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { sizes, spacing } from '../../theme/tokens';
import { formatCount, formatPercent } from '../../utils/format';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';

function Share({ verdict, count, percent }) {
  return (
    <Row gap="xs">
      <Icon icon={ACTION_STYLES[verdict].icon} color={verdict} size={sizes.smallIcon} />
      <Text variant="heading" color={verdict}>
        {formatPercent(percent)}
      </Text>
      <Text variant="small" color="muted">
        {formatCount(count, verdict)}
      </Text>
    </Row>
  );
}

/** How everyone's verdicts on a film divide. */
export default function VerdictSplit({ loves, hates }) {
  const hasVerdicts = loves + hates > 0;
  const lovePercent = hasVerdicts ? Math.round((100 * loves) / (loves + hates)) : null;
  return (
    <View style={styles.split}>
      <Row justify="space-between" wrap>
        <Share verdict="love" count={loves} percent={lovePercent} />
        <Share verdict="hate" count={hates} percent={hasVerdicts ? 100 - lovePercent : null} />
      </Row>
      <ProgressBar
        label="Share who love it"
        progress={hasVerdicts ? lovePercent / 100 : 0}
        trackColor={hasVerdicts ? 'hate' : 'border'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ split: { gap: spacing.sm } });
