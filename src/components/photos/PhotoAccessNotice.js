import { Linking, StyleSheet } from 'react-native';
import { usePhotoAccess } from '../../hooks/photos/usePhotoAccess';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Explains why the photo buttons are disabled. It is empty unless library access was refused. */
export default function PhotoAccessNotice() {
  const { isAccessRefused } = usePhotoAccess();
  if (!isAccessRefused) return null;
  return (
    <Row>
      <Text variant="small" color="muted" style={styles.message}>
        To add photos, let Thumbwar see your photo library.
      </Text>
      <Button label="Open Settings" variant="text" onPress={() => Linking.openSettings()} />
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
