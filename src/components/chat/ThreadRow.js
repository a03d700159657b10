import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { spacing } from '../../theme/tokens';
import { appendUnreadCount, formatEarlierDay, formatThreadPreview } from '../../utils/chatText';
import { formatUserName, formatTime } from '../../utils/format';
import TribeEmblem from '../tribes/TribeEmblem';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';

export default function ThreadRow({ thread }) {
  const { user, tribe, lastMessage, unreadCount } = thread;
  const navigation = useNavigation();
  const viewerId = useAccount().user.id;
  const title = tribe ? tribe.name : formatUserName(user);
  const preview = formatThreadPreview(thread, viewerId);

  function openChat() {
    if (tribe) navigation.navigate('TribeChat', { tribeId: tribe.id });
    else navigation.navigate('DirectChat', { userId: user.id });
  }

  return (
    <ListRow
      label={`${appendUnreadCount(title, unreadCount)}. ${preview}`}
      leading={tribe ? <TribeEmblem tribe={tribe} /> : <Avatar user={user} />}
      title={title}
      subtitle={preview}
      trailing={
        <View style={styles.status}>
          {lastMessage && (
            <Text variant="caption" color={unreadCount > 0 ? 'accent' : 'muted'} align="right">
              {formatEarlierDay(lastMessage.sentAt) ?? formatTime(lastMessage.sentAt)}
            </Text>
          )}
          <Badge count={unreadCount} />
        </View>
      }
      onPress={openChat}
    />
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '25%', alignItems: 'flex-end', gap: spacing.xs },
});
