import { VIEWING_ANSWERS } from '../../rules/viewings.js';

/** The prefix of the query keys of the open viewings and of the shared films. */
export const VIEWINGS_KEY = ['viewings'];
export const OPEN_VIEWINGS_KEY = [...VIEWINGS_KEY, 'open'];

/** Keeps an outcome that the server has stored in the cache, until the next fetch drops its viewing. */
export function cacheSentOutcome(queryClient, { viewingId, outcome }) {
  const applyOutcome = (viewing) => (viewing.id === viewingId ? { ...viewing, outcome } : viewing);
  queryClient.setQueryData(
    OPEN_VIEWINGS_KEY,
    (list) => list && { ...list, items: list.items.map(applyOutcome) },
  );
  queryClient.invalidateQueries({ queryKey: VIEWINGS_KEY });
}

/** Records answers to "How was it?". Undoing an answer's FilmChange reopens its question. */
export function createAnswerRecorder({ queue, swipeRecorder }) {
  const viewingIdsByChange = new WeakMap();

  swipeRecorder.events.on('undone', (change) => {
    const viewingId = viewingIdsByChange.get(change);
    if (viewingId) queue.add({ viewingId, outcome: null });
  });

  return {
    /** `answer` is a key of VIEWING_ANSWERS. Returns its FilmChange, or null if it has no actions. */
    recordAnswer(viewing, answer) {
      const { outcome, actions } = VIEWING_ANSWERS[answer];
      queue.add({ viewingId: viewing.id, outcome });
      if (actions.length === 0) return null;
      const change = swipeRecorder.recordChange(viewing.film, ...actions);
      viewingIdsByChange.set(change, viewing.id);
      return change;
    },
  };
}
