import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import { useRecentGroups } from '../../hooks/sessions/useSessionLists';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import RowPlaceholders from '../states/RowPlaceholders';
import Button from '../ui/Button';
import Section from '../ui/Section';
import WantedShelf from '../viewings/WantedShelf';
import RepeatButton from './RepeatButton';
import RepeatPanel from './RepeatPanel';
import SessionStarter from './SessionStarter';

/** The ways to tonight's film: the last session again, its group's shelf, or a new session. */
export default function NextSession({ onFilmChosen }) {
  const navigation = useNavigation();
  const query = useRecentGroups();
  useRefetchOnFocus(query);
  if (!query.isFetched) return <RowPlaceholders subject="your last session" />;

  const [latestGroup, ...earlierGroups] = query.data?.items ?? [];
  if (!latestGroup) return <SessionStarter />;
  return (
    <>
      <RepeatPanel group={latestGroup} />
      <WantedShelf
        companionIds={latestGroup.companions.map((companion) => companion.id)}
        onChosen={onFilmChosen}
      />
      <Section title="Something else">
        <Button
          label="New session"
          icon={Swords}
          variant="secondary"
          onPress={() => navigation.navigate('NewSession')}
        />
        {earlierGroups.map((group) => (
          <RepeatButton key={group.sessionId} group={group} variant="secondary" />
        ))}
      </Section>
    </>
  );
}
