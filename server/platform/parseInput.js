import { z } from 'zod';
import { AppError } from '../../rules/errors.js';

const { localeError: describeIssue } = z.locales.en();

// Applies only where the schema has no message of its own for users.
function describeIssueWithPath(issue) {
  const path = issue.path?.join('.');
  return path ? `${path}: ${describeIssue(issue)}` : describeIssue(issue);
}

/** Returns `input` parsed by `schema`, or throws `invalid_input` with the first invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: describeIssueWithPath });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalid_input', issue.message, { field: issue.path.join('.') });
}

/** Returns a path parameter. A malformed one names nothing, so it is `not_found`. */
export function parsePathParameter(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new AppError('not_found');
  return result.data;
}
