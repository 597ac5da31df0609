// The callers that a route admits. Every other signed-in caller gets 403, and 'signedOut' 401.
export const OWNER = ['owner'];
export const WRITERS = [...OWNER, 'editor'];
export const READERS = [...WRITERS, 'viewer'];
export const SIGNED_IN = [...READERS, 'revoked', 'stranger'];
export const EVERYONE = [...SIGNED_IN, 'signedOut'];
