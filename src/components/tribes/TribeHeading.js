import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatTribeFacts } from '../../utils/tribeText';
import Row from '../ui/Row';
import Text from '../ui/Text';
import TribeEmblem from './TribeEmblem';

export default function TribeHeading({ tribe, isSmall }) {
  return (
    <View style={styles.heading}>
      <Row gap="md">
        <TribeEmblem tribe={tribe} size={isSmall ? 44 : 60} />
        <View style={styles.texts}>
          <Text variant={isSmall ? 'heading' : 'title'} role="heading" aria-level={2}>
            {tribe.name}
          </Text>
          <Text variant="small" color="muted">
            {formatTribeFacts(tribe)}
          </Text>
        </View>
      </Row>
      {Boolean(tribe.description) && <Text>{tribe.description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md }, texts: { flex: 1 } });
