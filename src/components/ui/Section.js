import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Row from './Row';
import Text from './Text';

/** A titled group of a screen's content, with an optional control at the title's end. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <Row justify="space-between">
        <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { flexShrink: 1 },
});
