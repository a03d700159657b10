import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Android draws edge to edge and does not resize the window, so it needs padding as iOS does. */
export default function KeyboardAvoider({ style, ...props }) {
  return <KeyboardAvoidingView behavior="padding" style={[styles.container, style]} {...props} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
