import { StyleSheet, View } from 'react-native';
import ConversationsButton from '../../components/chat/ConversationsButton';
import Screen from '../../components/layout/Screen';
import NoMatches from '../../components/matches/NoMatches';
import PersonScoreRow from '../../components/matches/PersonScoreRow';
import YourPeople from '../../components/matches/YourPeople';
import QueryList from '../../components/states/QueryList';
import Section from '../../components/ui/Section';
import { useCompanions, useMatches } from '../../hooks/matches/useMatches';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

const getUserId = ({ user }) => user.id;

function renderMatch({ item: match }) {
  return <PersonScoreRow {...match} detail={`${formatCount(match.overlap, 'film')} in common`} />;
}

export default function MatchesScreen() {
  const query = useMatches();
  const companionsQuery = useCompanions();
  const matches = query.data?.items ?? [];
  const companions = companionsQuery.data?.items ?? [];
  const companionIds = companions.map(getUserId);
  const hasCompanions = companions.length > 0;

  const header = (
    <View style={styles.header}>
      <YourPeople
        companions={companions}
        newMatchIds={matches.filter((match) => match.isNew).map(getUserId)}
      />
      <Section title="Others with your taste" />
    </View>
  );
  const empty = <NoMatches verdictCount={query.data?.verdictCount} hasCompanions={hasCompanions} />;

  return (
    <Screen title="Matches" actions={<ConversationsButton />}>
      <QueryList
        query={query}
        data={matches.filter((match) => !companionIds.includes(match.user.id))}
        subject="your matches"
        header={hasCompanions ? header : null}
        keyExtractor={getUserId}
        renderItem={renderMatch}
        empty={companionsQuery.isFetched ? empty : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl } });
