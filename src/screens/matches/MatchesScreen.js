import ConversationsButton from '../../components/chat/ConversationsButton';
import Screen from '../../components/layout/Screen';
import NoMatches from '../../components/matches/NoMatches';
import ScoreRing from '../../components/matches/ScoreRing';
import QueryList from '../../components/states/QueryList';
import Avatar from '../../components/ui/Avatar';
import ListRow from '../../components/ui/ListRow';
import Text from '../../components/ui/Text';
import { useMatches } from '../../hooks/matches/useMatches';
import { formatCount, formatHandle } from '../../utils/format';

function MatchRow({ match: { user, score, overlap, isNew }, onPress }) {
  const filmsInCommon = `${formatCount(overlap, 'film')} in common`;
  const newMark = (
    <Text variant="smallStrong" color="accent">
      New ·{' '}
    </Text>
  );
  return (
    <ListRow
      label={`${formatHandle(user)}, score ${score}, ${filmsInCommon}${isNew ? ', new' : ''}`}
      leading={<Avatar user={user} size={50} />}
      title={formatHandle(user)}
      subtitle={
        <>
          {isNew && newMark}
          {filmsInCommon}
        </>
      }
      trailing={<ScoreRing score={score} />}
      onPress={onPress}
    />
  );
}

export default function MatchesScreen({ navigation }) {
  const query = useMatches();
  return (
    <Screen title="Matches" actions={<ConversationsButton />}>
      <QueryList
        query={query}
        subject="your matches"
        keyExtractor={(match) => match.user.id}
        renderItem={({ item }) => (
          <MatchRow
            match={item}
            onPress={() => navigation.navigate('Match', { userId: item.user.id })}
          />
        )}
        empty={<NoMatches verdictCount={query.data?.verdictCount} />}
      />
    </Screen>
  );
}
