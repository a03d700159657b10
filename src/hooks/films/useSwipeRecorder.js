import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { createUuid } from '../../utils/createUuid';

function applyAction(detail, action) {
  if (action === 'save') return { ...detail, isSaved: true };
  if (detail.loves === undefined) return { ...detail, myVerdict: action };
  const getChange = (verdict) => Number(action === verdict) - Number(detail.myVerdict === verdict);
  return {
    ...detail,
    myVerdict: action,
    loves: detail.loves + getChange('love'),
    hates: detail.hates + getChange('hate'),
  };
}

/** Queues swipes and undos, and shows them on the film's cached detail before they are sent. */
export function useSwipeRecorder() {
  const queue = useSwipeQueue();
  const queryClient = useQueryClient();

  return useMemo(() => {
    function setDetail(detail) {
      const queryKey = ['films', detail.id];
      queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, detail, { updatedAt: 0 });
    }

    /** Returns the record that undoSwipe() takes. */
    function recordSwipe(film, action) {
      const id = createUuid();
      const previousDetail = queryClient.getQueryData(['films', film.id]) ?? film;
      queue.add({ id, filmId: film.id, action });
      setDetail(applyAction(previousDetail, action));
      return { id, previousDetail };
    }

    function undoSwipe({ id, previousDetail }) {
      queue.add({ id: createUuid(), filmId: previousDetail.id, action: 'undo', undoes: id });
      setDetail(previousDetail);
    }

    return { recordSwipe, undoSwipe };
  }, [queue, queryClient]);
}
