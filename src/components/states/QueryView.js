import { isAccessError } from '../../../rules/errors.js';
import LoadError from './LoadError';
import Spinner from './Spinner';

/** Renders `children(data)`, or the query's loading or error state. `subject` is as in LoadError. */
export default function QueryView({ query, subject, children }) {
  if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);
  if (query.isError) {
    return <LoadError subject={subject} error={query.error} onRetry={query.refetch} />;
  }
  return <Spinner subject={subject} />;
}
