import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useAppearance, useColors } from '../../context/AppearanceContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { applyOpacity, radii, sizes, spacing, typography } from '../../theme/tokens';
import InlineError from './InlineError';
import Text from './Text';

// iOS makes the highlight behind selected text translucent itself. Android paints it as given.
const SELECTION_OPACITY = Platform.select({ android: 0.35, default: 1 });

/** A labelled input, with its `error` text or else its `hint` below. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const { scheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        selectionColor={applyOpacity(colors.primary, SELECTION_OPACITY)}
        selectionHandleColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, style]}
        {...props}
      />
      <InlineError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: spacing.sm },
  input: {
    ...typography.input,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.hate, outlineColor: colors.hate },
}));
