import { StyleSheet, View } from 'react-native';
import CoupleRow from '../../components/couples/CoupleRow';
import Screen from '../../components/layout/Screen';
import InvitationCard from '../../components/sessions/InvitationCard';
import JoinByCode from '../../components/sessions/JoinByCode';
import SessionRow from '../../components/sessions/SessionRow';
import SessionStarter from '../../components/sessions/SessionStarter';
import QueryList from '../../components/states/QueryList';
import SocketBanner from '../../components/states/SocketBanner';
import Section from '../../components/ui/Section';
import Text from '../../components/ui/Text';
import { useInvitations, useSessionList } from '../../hooks/sessions/useSessionLists';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../theme/tokens';

function Invitations() {
  const invitations = useInvitations();
  if (invitations.length === 0) return null;
  return (
    <Section title="Invitations">
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.sessionId} invitation={invitation} />
      ))}
    </Section>
  );
}

function OpenSessions() {
  const query = useSessionList('open');
  useRefetchOnFocus(query);
  if (!query.data?.items.length) return null;
  return (
    <Section title="Go back to">
      {query.data.items.map((summary) => (
        <SessionRow key={summary.id} summary={summary} />
      ))}
    </Section>
  );
}

export default function SessionsScreen() {
  const query = useSessionList('finished');
  const header = (
    <View style={styles.header}>
      <Invitations />
      <OpenSessions />
      <SessionStarter />
      <JoinByCode />
      <Section title="Couple">
        <CoupleRow />
      </Section>
      <Section title="Past results" />
    </View>
  );

  return (
    <Screen title="Sessions" banner={<SocketBanner />}>
      <QueryList
        query={query}
        subject="your sessions"
        header={header}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => <SessionRow summary={item} />}
        empty={<Text color="muted">Finish a session, and its pick is kept here.</Text>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl } });
