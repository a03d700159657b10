import { useCurrentError } from '../../hooks/useCurrentError';
import InlineError from '../ui/InlineError';
import UnlimitedSessionsButton from './UnlimitedSessionsButton';

/** A refused session request. At the free limit, it also offers the plan that has none. */
export default function SessionError({ error }) {
  const currentError = useCurrentError(error);
  // With a `userId`, the limit is another participant's.
  const isOwnLimit = currentError?.code === 'limit_reached' && !currentError.details.userId;
  return (
    <>
      <InlineError message={currentError?.message} />
      {isOwnLimit && <UnlimitedSessionsButton />}
    </>
  );
}
