import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '../../context/ScreenContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import OfflineBanner from '../states/OfflineBanner';
import Header from './Header';
import KeyboardAvoider from './KeyboardAvoider';

/**
 * The frame of every screen: safe areas, header, offline banner, keyboard avoidance and a fixed
 * `footer`. With `scrolls`, the children are padded, spaced and scrollable; without it they fill
 * the space, as a list does. `isTextOnly` lets a keyboard scroll children that have no control.
 */
export default function Screen({
  title,
  actions,
  onBack,
  backdrop,
  banner = <OfflineBanner />,
  footer,
  scrolls,
  isTextOnly,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTab, goBack } = useContext(ScreenContext);
  const safeArea = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };

  return (
    // The keyboard covers the bottom safe area, so its padding is not added twice.
    <KeyboardAvoider keyboardVerticalOffset={-safeArea.paddingBottom} style={styles.screen}>
      {backdrop}
      <View style={[styles.fill, safeArea]}>
        {title !== undefined && (
          <Header title={title} actions={actions} onBack={onBack ?? goBack} />
        )}
        {banner}
        {scrolls ? (
          <ScrollView
            tabIndex={isTextOnly ? 0 : undefined}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
