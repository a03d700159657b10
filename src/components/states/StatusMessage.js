import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** An empty or failed state: what is the matter, and what to do next. `action` is Button's props. */
export default function StatusMessage({ icon, title, message, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon icon={icon} color="accent" size={28} />
      </View>
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  disc: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
