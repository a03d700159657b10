import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { isLoveOrHate } from '../../../rules/swipes.js';
import { useSwipeRecorder } from '../../context/SwipeQueueContext';
import { showToast } from '../../services/toasts';
import { ACTION_STYLES } from '../../theme/swipeActions';
import FilmRow from '../films/FilmRow';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

function RemoveButton({ film }) {
  const { recordChange } = useSwipeRecorder();

  function removeFilm() {
    recordChange(film, 'unsave');
    showToast(`Removed ${film.title}`, {
      label: 'Undo',
      onPress: () => recordChange(film, 'save'),
    });
  }

  return <IconButton icon={X} label={`Remove ${film.title}`} isPlain onPress={removeFilm} />;
}

function VerdictIcon({ verdict }) {
  const { label, icon, color } = ACTION_STYLES[verdict];
  return (
    <View role="img" aria-label={label}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

export default memo(function FilmListRow({ film, isRemovable }) {
  return (
    <FilmRow
      film={film}
      trailing={isLoveOrHate(film.myVerdict) && <VerdictIcon verdict={film.myVerdict} />}
      action={isRemovable && <RemoveButton film={film} />}
    />
  );
});
