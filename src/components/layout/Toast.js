import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, toastStore } from '../../services/toasts';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import Text from '../ui/Text';
import { HEADER_HEIGHT } from './Header';

const TOAST_DURATION_MS = 5000;

/**
 * Shows what showToast() was given, below the header. A toast with an action is wide, so it covers
 * the header instead of the content. Only its action takes touches.
 */
export default function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  const placement = toast?.action
    ? [styles.overHeader, { top: insets.top }]
    : [styles.belowHeader, { top: insets.top + HEADER_HEIGHT }];

  return (
    <View role="status" style={[styles.container, placement]}>
      {toast && (
        <View style={styles.toast}>
          <View style={styles.message}>
            <Text variant="smallStrong">{toast.message}</Text>
          </View>
          {toast.action && <Button label={toast.action.label} variant="text" onPress={runAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  belowHeader: { alignItems: 'center', paddingHorizontal: spacing.xl },
  overHeader: { paddingHorizontal: spacing.sm },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.card,
    pointerEvents: 'box-none',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
}));
