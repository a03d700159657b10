import { SESSION_REFUSAL_TITLES } from '../../theme/sessionRefusals';
import Screen from '../layout/Screen';
import LoadError from '../states/LoadError';
import Spinner from '../states/Spinner';
import SessionUnavailable from './SessionUnavailable';
import UnlimitedSessionsButton from './UnlimitedSessionsButton';

const NOT_FOUND_MESSAGE = 'It may have expired. Ask for a new code.';

function renderStatus(error, onRetry) {
  if (!error) return <Spinner subject="the session" />;
  if (!(error.code in SESSION_REFUSAL_TITLES)) {
    return <LoadError subject="the session" error={error} onRetry={onRetry} />;
  }
  return (
    <SessionUnavailable
      title={SESSION_REFUSAL_TITLES[error.code]}
      message={error.code === 'not_found' ? NOT_FOUND_MESSAGE : error.message}
    >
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
