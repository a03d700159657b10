import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDate } from '../../utils/format';
import StatusMessage from '../states/StatusMessage';
import Panel from '../ui/Panel';

const TITLE = 'This account is being deleted';

export default function DeletionNotice({ purgeAt, onDismiss }) {
  useAnnouncement(TITLE);
  return (
    <Panel role="alert" style={styles.panel}>
      <StatusMessage
        icon={CalendarClock}
        title={TITLE}
        message={`Its data will be removed on ${formatDate(purgeAt)}. After that, you’re welcome to start afresh.`}
        action={{ label: 'Use another account', variant: 'secondary', onPress: onDismiss }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: 0 } });
