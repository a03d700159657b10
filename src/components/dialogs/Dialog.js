import { useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { acceptTap } from '../../services/tapGuard';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import KeyboardAvoider from '../layout/KeyboardAvoider';
import TapGuard from '../layout/TapGuard';
import Button from '../ui/Button';
import Text from '../ui/Text';

const FADE_DURATION_MS = 150;
// On iOS onModalHide fires before the native modal has gone, when no other can be presented.
const HIDDEN_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/**
 * A modal with a button for each of `actions` (`{ label, icon, variant, onPress }`) and one that
 * cancels. Each button calls `onClose`. An action's `onPress` runs only once the modal is hidden,
 * because navigating or presenting another modal before that can freeze iOS.
 */
export default function Dialog({
  isVisible,
  title,
  message,
  actions = [],
  cancelLabel = 'Cancel',
  cancelVariant = 'secondary',
  onClose,
  onHidden,
  children,
}) {
  const styles = useStyles();
  const pendingActionRef = useRef(null);
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) setHasOpened(true);

  function selectAction(action) {
    // The buttons still take presses during the fade-out.
    if (!isVisible) return;
    pendingActionRef.current = action;
    onClose();
  }

  function handleHidden() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    onHidden?.();
    action?.onPress();
  }

  // A hidden Modal would render whenever its screen does.
  if (!hasOpened) return null;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionOutTiming={FADE_DURATION_MS}
      customBackdrop={
        // A Pressable would take the focus when the dialog opens in a browser.
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => acceptTap(nativeEvent) && onClose()}
          style={styles.scrim}
        />
      }
      onBackButtonPress={onClose}
      {...{ [HIDDEN_EVENT]: handleHidden }}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoider style={styles.container}>
        <View tabIndex={-1} style={styles.dialog} onAccessibilityEscape={onClose}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {Boolean(message) && <Text color="muted">{message}</Text>}
            {children}
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="secondary"
                {...action}
                onPress={() => selectAction(action)}
              />
            ))}
            <Button label={cancelLabel} variant={cancelVariant} onPress={onClose} />
          </ScrollView>
        </View>
      </KeyboardAvoider>
      <TapGuard />
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  modal: { margin: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.column - 2 * spacing.xxl,
    maxHeight: '90%',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
}));
