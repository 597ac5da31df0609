import { READERS, SIGNED_IN } from '../callers.js';

const sendWithConsent = (send) => async (caller, fixture) => {
  await caller.post('/assistant/consent');
  return send(caller, fixture);
};

export default {
  'POST /assistant/consent': {
    allowed: SIGNED_IN,
    send: (caller) => caller.post('/assistant/consent'),
  },
  'DELETE /assistant/consent': {
    allowed: SIGNED_IN,
    send: (caller) => caller.delete('/assistant/consent'),
  },
  'DELETE /assistant/history': {
    allowed: SIGNED_IN,
    send: (caller) => caller.delete('/assistant/history'),
  },
  'GET /assistant/messages': {
    allowed: SIGNED_IN,
    send: sendWithConsent((caller) => caller.get('/assistant/messages')),
  },
  'POST /assistant/messages': {
    allowed: READERS,
    send: sendWithConsent((caller, { vehicle }) =>
      caller.post('/assistant/messages', { text: 'Summarise my history', vehicleId: vehicle.id }),
    ),
  },
};
