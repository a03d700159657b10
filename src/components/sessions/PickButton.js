import { usePickFilm } from '../../hooks/sessions/useSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSuccessFeedback } from '../../utils/feedback';
import Button from '../ui/Button';

/** "Let's watch": makes `film` tonight's film for everyone in a finished session. */
export default function PickButton({ sessionId, film, ...buttonProps }) {
  const isOnline = useIsOnline();
  const pick = usePickFilm(playSuccessFeedback);
  return (
    <Button
      label="Let’s watch"
      aria-label={`Let’s watch ${film.title}`}
      disabled={!isOnline}
      isLoading={pick.isPending}
      onPress={() => pick.mutate({ sessionId, filmId: film.id })}
      {...buttonProps}
    />
  );
}
