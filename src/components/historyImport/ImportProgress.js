import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import StatusMessage from '../states/StatusMessage';
import ProgressBar from '../ui/ProgressBar';

// The rest of the bar stands for the server's work, which reports no progress.
const UPLOAD_SHARE = 0.8;

export default function ImportProgress({ uploadProgress }) {
  const title = uploadProgress < 1 ? 'Sending your file…' : 'Finding your films…';
  useAnnouncement(title);
  return (
    <StatusMessage icon={FileUp} title={title}>
      <ProgressBar
        label={title}
        progress={uploadProgress * UPLOAD_SHARE}
        color="primary"
        style={styles.bar}
      />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', marginTop: spacing.sm } });
