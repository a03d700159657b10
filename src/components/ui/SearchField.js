import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import TextField from './TextField';

const MAX_SEARCH_LENGTH = 100;

/** The search input above a list. Its `label` is also its placeholder. */
export default function SearchField({ label, ...props }) {
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
