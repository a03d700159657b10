/** Returns props that call `onPress` on Space, which react-native-web does for buttons only. */
export function getSpaceKeyProps({ role, disabled, onPress }) {
  if (role === 'button' || disabled) return {};
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress(event);
    },
  };
}
