import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useSendRsvp } from '../../hooks/tribes/useTribeMutations';
import { spacing } from '../../theme/tokens';
import { formatUserName } from '../../utils/format';
import InlineError from '../ui/InlineError';
import RadioChips from '../ui/RadioChips';
import Text from '../ui/Text';

const OPTIONS = [
  { value: 'yes', label: 'Yes' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: 'No' },
];

function Respondents({ label, users }) {
  if (users.length === 0) return null;
  return (
    <Text variant="small" color="muted">
      <Text variant="smallStrong">{`${label} (${users.length})`}</Text>{' '}
      {users.map(formatUserName).join(', ')}
    </Text>
  );
}

/** The user's own answer to a party, and who else has answered what. */
export default function PartyRsvps({ party, members }) {
  const { user } = useAccount();
  const rsvp = useSendRsvp();
  return (
    <View style={styles.rsvps}>
      <Text variant="smallStrong" color="muted" aria-hidden>
        Are you coming?
      </Text>
      <RadioChips
        label={`Are you coming to ${party.film.title}?`}
        options={OPTIONS}
        value={rsvp.isPending ? rsvp.variables.answer : party.rsvps[user.id]}
        onChange={(answer) => rsvp.mutate({ party, answer })}
      />
      <InlineError message={rsvp.error?.message} />
      {OPTIONS.map(({ value, label }) => (
        <Respondents
          key={value}
          label={label}
          users={members.filter(({ id }) => party.rsvps[id] === value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rsvps: { gap: spacing.sm } });
