import Undo2 from 'lucide-react-native/icons/undo-2';
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCancelViewing, useTonightsViewing } from '../../hooks/viewings/useViewings';
import { formatUserName } from '../../utils/format';
import { formatNames } from '../../utils/sessionText';
import FilmRow from '../films/FilmRow';
import IconButton from '../ui/IconButton';
import Section from '../ui/Section';

function describeChoice({ chooser, companions }, viewerId) {
  if (chooser.id !== viewerId) return `${formatUserName(chooser)} chose it`;
  return companions.length > 0 ? `With ${formatNames(companions, 1)}` : 'You chose it';
}

export default function TonightsFilm({ companionId }) {
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const cancellation = useCancelViewing();
  const viewing = useTonightsViewing(companionId);
  if (!viewing) return null;

  return (
    <Section title="Tonight’s film">
      <FilmRow
        film={viewing.film}
        subtitle={describeChoice(viewing, user.id)}
        action={
          <IconButton
            icon={Undo2}
            label="Not tonight after all"
            isPlain
            disabled={!isOnline || cancellation.isPending}
            onPress={() => cancellation.mutate(viewing.id)}
          />
        }
      />
    </Section>
  );
}
