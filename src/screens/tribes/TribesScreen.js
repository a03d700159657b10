import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import QueryList from '../../components/states/QueryList';
import StatusMessage from '../../components/states/StatusMessage';
import TribeInvitation from '../../components/tribes/TribeInvitation';
import TribeRow from '../../components/tribes/TribeRow';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import Section from '../../components/ui/Section';
import { useInvitingTribes, useJoinedTribes } from '../../hooks/tribes/useTribes';
import { spacing } from '../../theme/tokens';

function Invitations() {
  const tribes = useInvitingTribes();
  if (tribes.length === 0) return null;
  return (
    <View style={styles.invitations}>
      <Section title="You’re invited">
        {tribes.map((tribe) => (
          <TribeInvitation key={tribe.id} tribe={tribe} />
        ))}
      </Section>
    </View>
  );
}

export default function TribesScreen({ navigation }) {
  const openSearch = () => navigation.navigate('FindTribes');
  const openForm = () => navigation.navigate('NewTribe');

  return (
    <Screen
      title="Tribes"
      actions={
        <>
          <IconButton icon={Search} label="Search Tribes" onPress={openSearch} />
          <IconButton icon={Plus} label="New Tribe" color="accent" onPress={openForm} />
        </>
      }
    >
      <QueryList
        query={useJoinedTribes()}
        subject="your Tribes"
        header={<Invitations />}
        renderItem={({ item }) => <TribeRow tribe={item} />}
        empty={
          <StatusMessage
            icon={Users}
            title="Find your people"
            message="A Tribe is a group of film fans with its own chat and watch parties."
          >
            <View style={styles.prompt}>
              <Button label="Join a Tribe" onPress={openSearch} />
              <Button label="Create a Tribe" variant="secondary" onPress={openForm} />
            </View>
          </StatusMessage>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  invitations: { marginBottom: spacing.md },
  prompt: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
