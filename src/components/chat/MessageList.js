import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../hooks/chat/useMessages';
import { useReadMark } from '../../hooks/chat/useReadMark';
import { spacing } from '../../theme/tokens';
import ReportDialog from '../moderation/ReportDialog';
import QueryList from '../states/QueryList';
import StatusMessage from '../states/StatusMessage';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import Row from '../ui/Row';
import MessageRow from './MessageRow';

// A new message scrolls into view only for a reader who is near the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 200 };

function RefetchError({ query }) {
  return (
    <Row style={styles.error}>
      <View style={styles.errorText}>
        <InlineError message="Couldn't load the latest messages." />
      </View>
      <Button label="Retry" variant="text" onPress={() => query.refetch()} />
    </Row>
  );
}

export default function MessageList({ threadId }) {
  const query = useMessages(threadId);
  const messages = query.data?.items ?? [];
  const [selectedId, setSelectedId] = useState(null);
  const [isReporting, setIsReporting] = useState(false);
  const openReport = useCallback(() => setIsReporting(true), []);
  useReadMark(threadId, messages[0]?.id);

  function closeReport() {
    setIsReporting(false);
    setSelectedId(null);
  }

  return (
    <>
      <QueryList
        query={query}
        subject="messages"
        // An inverted list would draw its empty, loading and error states upside down.
        inverted={messages.length > 0}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        refreshControl={undefined}
        onEndReachedThreshold={0.5}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previousMessage={messages[index + 1]}
            isSelected={item.id === selectedId}
            onSelect={setSelectedId}
            onReport={openReport}
          />
        )}
        empty={
          <StatusMessage
            icon={MessageCircle}
            title="No messages yet"
            message="Say hello, or open with your worst film opinion."
          />
        }
      />
      {query.isRefetchError && <RefetchError query={query} />}
      <ReportDialog
        isVisible={isReporting}
        targetType="message"
        targetId={selectedId}
        onClose={closeReport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingLeft: spacing.lg },
  errorText: { flex: 1 },
});
