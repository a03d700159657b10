import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Logo from '../../components/layout/Logo';
import Screen from '../../components/layout/Screen';
import StatusMessage from '../../components/states/StatusMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDate } from '../../utils/format';

const TITLE = 'This account is being deleted';

export default function DeletionPendingScreen({ purgeAt, onDismiss }) {
  useAnnouncement(TITLE);
  return (
    <Screen title={<Logo />} scrolls>
      <StatusMessage
        icon={CalendarClock}
        title={TITLE}
        message={`Its data will be removed on ${formatDate(purgeAt)}. After that, you’re welcome to start afresh.`}
        action={{ label: 'Use another account', variant: 'secondary', onPress: onDismiss }}
      />
    </Screen>
  );
}
