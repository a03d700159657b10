import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../context/AppearanceContext';
import { spacing } from '../../theme/tokens';

export default function Spinner({ subject, size = 'large' }) {
  return (
    <ActivityIndicator
      aria-label={`Loading ${subject}`}
      color={useColors().accent}
      size={size}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xl } });
