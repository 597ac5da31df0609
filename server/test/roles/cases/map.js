import { SIGNED_IN } from '../callers.js';

const createSearchCase = (path) => ({
  allowed: SIGNED_IN,
  send: (caller) => caller.get(`${path}?south=45&west=4&north=46&east=5`),
});

export default {
  'GET /professionals': createSearchCase('/professionals'),
  'GET /stations': createSearchCase('/stations'),
  'GET /chargepoints': createSearchCase('/chargepoints'),
};
