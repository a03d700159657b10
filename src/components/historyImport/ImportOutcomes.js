import { StyleSheet, View } from 'react-native';
import { ACTION_STYLES } from '../../theme/swipeActions';
import Icon from '../ui/Icon';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';

const OUTCOMES = {
  loved: { ...ACTION_STYLES.love, label: 'Loved', rule: '4 stars (8/10) or more, or just liked' },
  hated: { ...ACTION_STYLES.hate, label: 'Hated', rule: '2½ stars (5/10) or fewer' },
  seen: { ...ACTION_STYLES.seen, label: 'Seen', rule: 'Everything else you watched' },
  saved: { ...ACTION_STYLES.save, label: 'Saved', rule: 'Your watchlist' },
};

/** What an export's films become, with an import's `counts` if there are any. */
export default function ImportOutcomes({ counts }) {
  return (
    <Panel role="list">
      {Object.entries(OUTCOMES).map(([name, { icon, color, label, rule }]) => (
        <Row key={name} role="listitem" accessible gap="md">
          <Icon icon={icon} color={color} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="small" color="muted">
              {rule}
            </Text>
          </View>
          {counts && (
            <Text variant="title" color={color}>
              {counts[name].toLocaleString()}
            </Text>
          )}
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
