import Screen from '../layout/Screen';
import LoadError from '../states/LoadError';
import Spinner from '../states/Spinner';
import SessionUnavailable from './SessionUnavailable';
import UnlimitedSessionsButton from './UnlimitedSessionsButton';

const REFUSAL_TITLES = {
  session_full: 'No seats left',
  session_finished: 'You just missed it',
  limit_reached: 'That’s all for today',
};

function renderStatus(error, onRetry) {
  if (!error) return <Spinner subject="the session" />;
  if (error.code === 'not_found') {
    return (
      <SessionUnavailable
        title="Session not found"
        message="It may have expired. Ask for a new code, or start your own."
      />
    );
  }
  if (!(error.code in REFUSAL_TITLES)) {
    return <LoadError subject="the session" error={error} onRetry={onRetry} />;
  }
  return (
    <SessionUnavailable title={REFUSAL_TITLES[error.code]} message={error.message}>
      {error.code === 'limit_reached' && <UnlimitedSessionsButton />}
    </SessionUnavailable>
  );
}

/** The screen while a session is being loaded or joined, and after that has failed with `error`. */
export default function SessionLoading({ error, onRetry }) {
  return (
    <Screen title="Session" scrolls>
      {renderStatus(error, onRetry)}
    </Screen>
  );
}
