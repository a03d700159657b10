import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useOpenSession } from '../../hooks/sessions/useOpenSession';
import { useTonightsViewing } from '../../hooks/viewings/useViewings';
import { formatDate, formatUserName } from '../../utils/format';
import FilmRow from '../films/FilmRow';
import Icon from '../ui/Icon';
import Section from '../ui/Section';
import TonightsFilm from '../viewings/TonightsFilm';
import PartnerAvatars from './PartnerAvatars';

/** A linked couple and their latest pick. */
export default function CoupleSummary({ couple: { partner, latestPick }, message }) {
  const openSession = useOpenSession();
  const tonightsFilmId = useTonightsViewing(partner.id)?.film.id;
  return (
    <>
      <PartnerAvatars
        partner={partner}
        title={`You & ${formatUserName(partner)}`}
        message={message}
      />
      <TonightsFilm companionId={partner.id} />
      {latestPick && latestPick.film.id !== tonightsFilmId && (
        <Section title="Latest pick">
          <FilmRow
            film={latestPick.film}
            subtitle={`Picked on ${formatDate(latestPick.pickedAt)}`}
            trailing={<Icon icon={ChevronRight} color="muted" />}
            onPress={() => openSession(latestPick.sessionId)}
          />
        </Section>
      )}
    </>
  );
}
