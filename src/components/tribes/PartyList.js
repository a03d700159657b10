import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useParties } from '../../hooks/tribes/useTribes';
import QueryView from '../states/QueryView';
import Button from '../ui/Button';
import Section from '../ui/Section';
import Text from '../ui/Text';
import PartyCard from './PartyCard';

export default function PartyList({ tribe, isOwner }) {
  const navigation = useNavigation();
  const query = useParties(tribe.id);
  const planButton = (
    <Button
      label="Plan one"
      icon={CalendarPlus}
      variant="text"
      onPress={() => navigation.navigate('NewParty', { tribeId: tribe.id })}
    />
  );
  const emptyHint = isOwner ? 'Pick a film and a night.' : 'Suggest a film in the chat.';

  function renderParties({ items: parties }) {
    if (parties.length === 0) return <Text color="muted">Nothing planned yet. {emptyHint}</Text>;
    return parties.map((party) => (
      <PartyCard key={party.id} party={party} members={tribe.members} canCancel={isOwner} />
    ));
  }

  return (
    <Section title="Watch parties" action={isOwner && planButton}>
      <QueryView query={query} subject="watch parties">
        {renderParties}
      </QueryView>
    </Section>
  );
}
