import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSendDecision } from '../../hooks/moderation/useModeration';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme/tokens';
import { formatCount, formatUserName } from '../../utils/format';
import ConfirmDialog from '../dialogs/ConfirmDialog';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import ReportedContent from './ReportedContent';

const TARGET_LABELS = { take: 'Take', message: 'Message', user: 'Profile' };
const OUTCOMES = { dismiss: 'Reports dismissed', hide: 'Hidden', suspend: 'Account suspended' };

/** Of a profile, only the photos can be hidden. */
function canHide({ targetType, content }) {
  return content !== null && (targetType !== 'user' || content.photoUrls.length > 0);
}

/** One reported take, message or user, with the moderator's choices. */
export default function QueueEntry({ entry }) {
  const { user, targetType, reportCount, reasons, content } = entry;
  const [isConfirming, setIsConfirming] = useState(false);
  const decision = useSendDecision(entry, { onSent: (action) => showToast(OUTCOMES[action]) });
  const buttonProps = {
    variant: 'secondary',
    isSmall: true,
    disabled: decision.isPending,
    style: styles.button,
  };

  return (
    <Panel role="article">
      <Row gap="md">
        <Avatar user={user} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={1}>
            {formatUserName(user)}
          </Text>
          <Text variant="small" color="muted">
            {TARGET_LABELS[targetType]} · {formatCount(reportCount, 'report')}
          </Text>
        </View>
      </Row>
      <ReportedContent content={content} />
      <Text variant="small" color="muted">
        Reported for: <Text variant="smallStrong">{reasons.join(' · ')}</Text>
      </Text>
      {content?.isHidden && (
        <Tag label="Hidden until you decide" icon={EyeOff} style={styles.tag} />
      )}
      <Row wrap>
        <Button label="Dismiss" onPress={() => decision.mutate('dismiss')} {...buttonProps} />
        {canHide(entry) && (
          <Button
            label={targetType === 'user' ? 'Hide photos' : 'Hide'}
            onPress={() => decision.mutate('hide')}
            {...buttonProps}
          />
        )}
        <Button
          label="Suspend"
          onPress={() => setIsConfirming(true)}
          {...buttonProps}
          variant="danger"
        />
      </Row>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Suspend this account?"
        message={`${formatUserName(user)} is signed out everywhere and can’t sign in again. Everything they posted is hidden.`}
        confirmLabel="Suspend account"
        onConfirm={() => decision.mutate('suspend')}
        onClose={() => setIsConfirming(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  tag: { alignSelf: 'flex-start' },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
