import Swords from 'lucide-react-native/icons/swords';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useSessionList } from '../../hooks/sessions/useSessionLists';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Leads back into the latest open session that the user has not chosen to leave. */
export default function OpenSessionBanner() {
  const styles = useStyles();
  const openSession = useOpenSession();
  const summary = useSessionList('open').data?.items.find(({ hasLeft }) => !hasLeft);
  if (!summary) return null;
  return (
    <Touchable onPress={() => openSession(summary.id)} style={styles.banner}>
      <Icon icon={Swords} color="accent" size={sizes.smallIcon} />
      <Text variant="smallStrong" style={styles.message}>
        {summary.state === 'lobby'
          ? 'Your session is waiting to start'
          : 'Your session is still going'}
      </Text>
      <Text variant="button" color="accent">
        Rejoin
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
