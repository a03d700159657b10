import { StyleSheet, View } from 'react-native';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useJoinSession } from '../../hooks/sessions/useSession';
import { useDeclineInvitation } from '../../hooks/sessions/useSessionLists';
import { spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import MembersOnly from '../guests/MembersOnly';
import PersonMenu from '../people/PersonMenu';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import SessionError from './SessionError';

/** `action` is an extra control in the corner. */
export default function InvitationCard({ invitation, action, style }) {
  const { sessionId, code, kind, inviter } = invitation;
  const openSession = useOpenSession();
  const join = useJoinSession(() => openSession(sessionId));
  const decline = useDeclineInvitation();

  return (
    <Panel style={[styles.card, style]}>
      <Row gap="md">
        <Avatar user={inviter} />
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={1}>
            {formatUserName(inviter)}
          </Text>
          <Text variant="small" color="muted">
            {kind === 'couple' ? 'wants to pick tonight’s film' : 'invites you to pick a film'}
          </Text>
        </View>
        <View style={styles.actions}>
          <MembersOnly>
            <PersonMenu user={inviter} />
          </MembersOnly>
          {action}
        </View>
      </Row>
      <SessionError error={join.error} />
      <Row>
        <Button
          label="Decline"
          variant="secondary"
          isSmall
          isLoading={decline.isPending}
          onPress={() => decline.mutate(sessionId)}
          style={styles.fill}
        />
        <Button
          label="Accept"
          isSmall
          isLoading={join.isPending}
          onPress={() => join.mutate(code)}
          style={styles.fill}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  fill: { flex: 1 },
  actions: { flexDirection: 'row' },
});
