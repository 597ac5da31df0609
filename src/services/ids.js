import { v5 as createNameBasedId } from 'uuid';

const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d26-5c7e1b9a40f3';

/** Returns the same UUID for the same `parts` on every phone. */
export function deriveId(...parts) {
  return createNameBasedId(parts.join('\n'), ID_NAMESPACE);
}
