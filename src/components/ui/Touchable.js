import { Pressable, StyleSheet } from 'react-native';
import { getSpaceKeyProps } from '../../utils/spaceKey';

/** The base of everything that can be tapped: a button role, and pressed and disabled looks. */
export default function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={onPress}
      {...getSpaceKeyProps({ role, disabled, onPress })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
