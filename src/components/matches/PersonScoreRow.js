import { useNavigation } from '@react-navigation/native';
import { formatUserName } from '../../utils/format';
import Avatar from '../ui/Avatar';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import ScoreRing from './ScoreRing';

/** A person on the Matches tab, who opens the pair's page. `score` may be null. */
export default function PersonScoreRow({ user, score, detail, isNew, isMatch = true }) {
  const navigation = useNavigation();
  const scoreLabel = score === null ? 'no score yet' : `score ${score}`;
  const newMark = (
    <Text variant="smallStrong" color="accent">
      New ·{' '}
    </Text>
  );
  return (
    <ListRow
      label={`${formatUserName(user)}, ${scoreLabel}, ${detail}${isNew ? ', new' : ''}`}
      leading={<Avatar user={user} size={50} />}
      title={formatUserName(user)}
      subtitle={
        <>
          {isNew && newMark}
          {detail}
        </>
      }
      trailing={<ScoreRing score={score} color={isMatch ? 'love' : 'accent'} />}
      onPress={() => navigation.navigate('Match', { userId: user.id })}
    />
  );
}
