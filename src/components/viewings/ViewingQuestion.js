import { useViewingQuestion } from '../../hooks/viewings/useViewingQuestion';
import QuestionCard from './QuestionCard';
import TakeOffer from './TakeOffer';

/** Asks "How was it?" about a film whose running time has passed, and then offers to write a take. */
export default function ViewingQuestion({ style }) {
  const { viewing, answeredFilm, submitAnswer, closeOffer } = useViewingQuestion();
  if (answeredFilm) return <TakeOffer film={answeredFilm} onClose={closeOffer} style={style} />;
  if (!viewing) return null;
  return <QuestionCard film={viewing.film} onAnswer={submitAnswer} style={style} />;
}
