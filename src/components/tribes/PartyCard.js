import CalendarX from 'lucide-react-native/icons/calendar-x';
import { StyleSheet, View } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { useCancelParty } from '../../hooks/tribes/useTribeMutations';
import { spacing } from '../../theme/tokens';
import { formatPartyTime } from '../../utils/tribeText';
import ConfirmButton from '../dialogs/ConfirmButton';
import Poster from '../films/Poster';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import PartyRsvps from './PartyRsvps';

export default function PartyCard({ party, members, canCancel }) {
  const { film } = party;
  const openFilm = useOpenFilm();
  const cancellation = useCancelParty();

  return (
    <Panel style={styles.card}>
      <Row>
        <Touchable onPress={() => openFilm(film)} style={styles.film}>
          <Poster film={film} width={56} />
          <View style={styles.texts}>
            <Text variant="smallStrong" color="accent">
              {formatPartyTime(party.startsAt)}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {film.title}
            </Text>
          </View>
        </Touchable>
        {canCancel && (
          <ConfirmButton
            icon={CalendarX}
            label={`Cancel the party for ${film.title}`}
            title="Cancel this watch party?"
            message="It disappears for everyone, along with their answers."
            confirmLabel="Cancel party"
            cancelLabel="Keep it"
            mutation={cancellation}
            input={party}
          />
        )}
      </Row>
      <PartyRsvps party={party} members={members} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  film: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
