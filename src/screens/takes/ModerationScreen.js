import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Screen from '../../components/layout/Screen';
import QueueEntry from '../../components/moderation/QueueEntry';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import { useModerationQueue } from '../../hooks/moderation/useModeration';

export default function ModerationScreen() {
  return (
    <Screen title="Moderation">
      <QueryList
        query={useModerationQueue()}
        subject="the reports"
        renderItem={({ item }) => <QueueEntry entry={item} />}
        empty={
          <StatusMessage
            icon={ShieldCheck}
            title="No open reports"
            message="Reported takes, messages and people wait here for you."
          />
        }
      />
    </Screen>
  );
}
