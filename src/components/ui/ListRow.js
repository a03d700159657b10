import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Panel from './Panel';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a list. `trailing` is part of the row, while `action` is a control of its own beside
 * it. `label` replaces the row's text for screen readers.
 */
export default function ListRow({ leading, title, subtitle, trailing, action, label, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Panel style={styles.panel}>
      <Container style={styles.main} {...(onPress && { onPress, 'aria-label': label })}>
        {leading}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  action: { paddingRight: spacing.sm },
});
