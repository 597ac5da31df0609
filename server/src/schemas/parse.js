import { createValidationError } from '../errors.js';

const MAX_DETAIL_COUNT = 20;

function listIssueDetails(issue, rootName) {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      field: [...issue.path, key].join('.'),
      message: 'Unknown field',
    }));
  }
  return [{ field: issue.path.join('.') || rootName, message: issue.message }];
}

/** Returns `input` as parsed by `schema`, or throws a validation error that names each field. */
export function parseInput(schema, input, rootName) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details = result.error.issues.flatMap((issue) => listIssueDetails(issue, rootName));
  throw createValidationError(details.slice(0, MAX_DETAIL_COUNT));
}
