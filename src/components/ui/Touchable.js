import { Pressable, StyleSheet } from 'react-native';
import { acceptTap } from '../../services/tapGuard';
import { getSpaceKeyProps } from '../../utils/spaceKey';

/**
 * The base of everything that can be tapped: a button role, and pressed and disabled looks.
 * A double tap presses it once, unless it `isRepeatable`.
 */
export default function Touchable({
  role = 'button',
  style,
  disabled,
  isRepeatable,
  onPress,
  ...props
}) {
  function handlePress(event) {
    if (isRepeatable || acceptTap(event?.nativeEvent)) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={handlePress}
      {...getSpaceKeyProps({ role, disabled, onPress })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
