import { StyleSheet } from 'react-native';
import { useOpenFilm } from '../../hooks/films/useFilm';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCreateViewing } from '../../hooks/viewings/useViewings';
import { showToast } from '../../services/toasts';
import { spacing } from '../../theme/tokens';
import { playSuccessFeedback } from '../../utils/feedback';
import { formatRuntime } from '../../utils/format';
import Button from '../ui/Button';
import SharedFilmShelf from './SharedFilmShelf';

function WatchButton({ film, companionIds, onChosen }) {
  const isOnline = useIsOnline();
  const openFilm = useOpenFilm();
  const creation = useCreateViewing(() => {
    playSuccessFeedback();
    showToast(`Tonight it’s ${film.title}`, { label: 'See film', onPress: () => openFilm(film) });
    onChosen?.();
  });
  return (
    <Button
      label="Let’s watch"
      aria-label={`Let’s watch ${film.title}`}
      variant="secondary"
      isSmall
      disabled={!isOnline || creation.isPending}
      onPress={() => creation.mutate({ filmId: film.id, companionIds })}
      style={styles.button}
    />
  );
}

/** The films that the user and `companionIds` all said yes to. Each can become tonight's film. */
export default function WantedShelf({ companionIds, onChosen }) {
  const isCompact = useIsCompact();
  return (
    <SharedFilmShelf
      title={companionIds.length === 1 ? 'You both wanted' : 'You all wanted'}
      listName="wanted"
      companionIds={companionIds}
      getCaption={({ runtime }) => !isCompact && runtime && formatRuntime(runtime)}
      renderAction={(film) => (
        <WatchButton film={film} companionIds={companionIds} onChosen={onChosen} />
      )}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
