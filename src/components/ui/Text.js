import { Text as NativeText } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { typography } from '../../theme/tokens';

/** `variant` is a key of `typography`, and `color` is a palette role. */
export default function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
