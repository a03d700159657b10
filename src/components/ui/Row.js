import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Children side by side, centred vertically. `gap` is a key of `spacing`. */
export default function Row({ gap = 'sm', wrap, justify, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        { gap: spacing[gap], justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
