import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../rules/time.js';
import { useAccount } from '../../context/AccountContext';
import { spacing } from '../../theme/tokens';
import { formatSender, formatSentAt } from '../../utils/chatText';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Text from '../ui/Text';
import MessageBubble from './MessageBubble';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** One sender's consecutive messages share a caption, unless there is a pause between them. */
function isGroupStart(message, previousMessage) {
  if (previousMessage?.senderId !== message.senderId) return true;
  return new Date(message.sentAt) - new Date(previousMessage.sentAt) > MAX_GROUP_GAP_MS;
}

function MessageRow({ message, previousMessage, isSelected, onSelect, onReport }) {
  const viewerId = useAccount().user.id;
  const isOwn = message.senderId === viewerId;
  return (
    <View style={isOwn ? styles.ownRow : styles.row}>
      {isGroupStart(message, previousMessage) && (
        <Row style={styles.caption}>
          {!isOwn && <Avatar user={message.sender} size={24} />}
          <Text variant="caption" color="muted" style={styles.captionText}>
            {formatSender(message, viewerId)} · {formatSentAt(message.sentAt)}
          </Text>
        </Row>
      )}
      <MessageBubble
        message={message}
        isOwn={isOwn}
        isSelected={isSelected}
        onToggle={() => onSelect(isSelected ? null : message.id)}
      />
      {isSelected && <Button label="Report" icon={Flag} variant="text" onPress={onReport} />}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  caption: { maxWidth: '100%', paddingVertical: spacing.xs },
  captionText: { flexShrink: 1 },
});
