import LoadError from './LoadError';
import Spinner from './Spinner';

/** True when the server has said that the user may no longer see what the cache still holds. */
function isAccessLost(error) {
  return error?.status === 403 || error?.status === 404;
}

/** Renders `children(data)`, or the query's loading or error state. `subject` is as in LoadError. */
export default function QueryView({ query, subject, children }) {
  if (query.data !== undefined && !isAccessLost(query.error)) return children(query.data);
  if (query.isError)
    return <LoadError subject={subject} error={query.error} onRetry={query.refetch} />;
  return <Spinner subject={subject} />;
}
