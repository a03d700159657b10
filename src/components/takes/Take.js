import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { ACTION_STYLES } from '../../theme/swipeActions';
import { spacing, typography } from '../../theme/tokens';
import { formatCount, formatDate, formatUserName } from '../../utils/format';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import OwnTakeMenu from './OwnTakeMenu';
import ReportTakeMenu from './ReportTakeMenu';
import SpoilerText from './SpoilerText';
import TakeVotes from './TakeVotes';

const VERDICT_LABELS = { love: 'Loves it', hate: 'Hates it' };

function Byline({ take: { user, verdict } }) {
  return (
    <View style={styles.byline}>
      <Text variant="bodyStrong" numberOfLines={1}>
        {formatUserName(user)}
      </Text>
      <Row gap="xs">
        <Icon icon={ACTION_STYLES[verdict].icon} color={verdict} size={typography.small.fontSize} />
        <Text variant="smallStrong" color={verdict}>
          {VERDICT_LABELS[verdict]}
        </Text>
      </Row>
    </View>
  );
}

/** A take's author, text, votes and menu. Its parent supplies the Panel. */
export default function Take({ take }) {
  const isOwn = useAccount().user.id === take.userId;
  return (
    <View role="article" style={styles.take}>
      <Row gap="md" style={styles.header}>
        <Avatar user={take.user} size={36} />
        <Byline take={take} />
        {isOwn ? <OwnTakeMenu take={take} /> : <ReportTakeMenu take={take} />}
      </Row>
      {take.status === 'hidden' && (
        <Tag label="Reported: only you can see it" icon={EyeOff} style={styles.hiddenTag} />
      )}
      {take.spoiler ? <SpoilerText key={take.id} text={take.text} /> : <Text>{take.text}</Text>}
      <Row justify="space-between" wrap>
        {isOwn ? (
          <Text variant="small" color="muted">
            {formatCount(take.upvotes, 'upvote')} · {formatCount(take.downvotes, 'downvote')}
          </Text>
        ) : (
          <TakeVotes key={take.id} take={take} />
        )}
        <Text variant="small" color="muted">
          {formatDate(take.createdAt)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  take: { gap: spacing.sm },
  header: { marginTop: -spacing.xs, marginRight: -spacing.sm },
  byline: { flex: 1 },
  hiddenTag: { alignSelf: 'flex-start' },
});
