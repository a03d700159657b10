import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';

/** A text button whose label lines up with the header's edge. */
export default function HeaderButton(props) {
  return <Button variant="text" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.lg } });
