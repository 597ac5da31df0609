import { SIGNED_IN } from '../callers.js';

export default {
  'GET /tax-scales': { allowed: SIGNED_IN, send: (caller) => caller.get('/tax-scales') },
};
