import { useTake } from '../../hooks/takes/useTakes';
import QueryView from '../states/QueryView';
import Section from '../ui/Section';
import TakeWithFilm from './TakeWithFilm';

/** A profile's pinned take. It is empty without one, and while that take is hidden. */
export default function PinnedTake({ user }) {
  const query = useTake(user.pinnedTakeId);
  if (!user.pinnedTakeId || query.error?.status === 404) return null;
  return (
    <Section title="Pinned take">
      <QueryView query={query} subject="the pinned take">
        {(take) => <TakeWithFilm take={take} />}
      </QueryView>
    </Section>
  );
}
