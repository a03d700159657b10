import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'hate', foreground: 'background' },
  text: { foreground: 'accent' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = variant === 'text',
  isLoading = false,
  disabled,
  style,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, minWidth: 0 },
});
