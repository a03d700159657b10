import InlineError from '../ui/InlineError';
import UnlimitedSessionsButton from './UnlimitedSessionsButton';

/** A refused session request. At the free limit, it also offers the plan that has none. */
export default function SessionError({ error }) {
  return (
    <>
      <InlineError message={error?.message} />
      {error?.code === 'limit_reached' && <UnlimitedSessionsButton />}
    </>
  );
}
