import { useState } from 'react';
import { useStore } from 'zustand';
import { useSwipeRecorder } from '../../context/SwipeQueueContext';
import { useAnswerRecorder } from '../../context/ViewingContext';
import { useOpenViewings } from './useViewings';

/**
 * The state of "How was it?". `viewing` is the one to ask about. `answeredFilm` is set from an
 * answer until the user's next change to any film, or until closeOffer().
 */
export function useViewingQuestion() {
  const { recordAnswer } = useAnswerRecorder();
  const viewing = useOpenViewings().find(({ hasEnded }) => hasEnded);
  const [change, setChange] = useState(null);
  const isLatestChange = useStore(
    useSwipeRecorder().store,
    ({ history }) => history.at(-1) === change,
  );
  return {
    viewing,
    answeredFilm: isLatestChange ? change.film : null,
    submitAnswer: (answer) => setChange(recordAnswer(viewing, answer)),
    closeOffer: () => setChange(null),
  };
}
