import {
  addMember,
  addVehicle,
  getLatestInvitationCode,
  inviteMember,
  startTransfer,
} from '../../support/fixtures.js';
import { OWNER, READERS, SIGNED_IN } from '../callers.js';

const OTHER_EMAIL = 'other@example.com';

function addMemberPath({ server, vehicle }) {
  return `/vehicles/${vehicle.id}/members/${addMember(server, vehicle, 'viewer').membershipId}`;
}

/** The transfer is addressed to the caller only when the caller is the stranger. */
function createRecipientCase(action) {
  return {
    allowed: ['stranger'],
    async send(caller, { owner, vehicle, callerName }) {
      const toEmail = callerName === 'stranger' ? caller.user.email : OTHER_EMAIL;
      const transfer = await startTransfer(owner, vehicle, toEmail);
      return caller.post(`/transfers/${transfer.id}/${action}`);
    },
  };
}

export default {
  'POST /vehicles/:id/share': {
    allowed: OWNER,
    send: (caller, { vehicle }) =>
      caller.post(`/vehicles/${vehicle.id}/share`, { invitedEmail: OTHER_EMAIL, role: 'viewer' }),
  },
  'GET /vehicles/:id/members': {
    allowed: READERS,
    send: (caller, { vehicle }) => caller.get(`/vehicles/${vehicle.id}/members`),
  },
  'PATCH /vehicles/:id/members/:memberId': {
    allowed: OWNER,
    send: (caller, fixture) => caller.patch(addMemberPath(fixture), { role: 'editor' }),
  },
  'DELETE /vehicles/:id/members/:memberId': {
    allowed: OWNER,
    send: (caller, fixture) => caller.delete(addMemberPath(fixture)),
  },
  'POST /vehicles/:id/leave': {
    allowed: ['editor', 'viewer'],
    send: (caller, { vehicle }) => caller.post(`/vehicles/${vehicle.id}/leave`),
  },
  'POST /invitations/redeem': {
    allowed: SIGNED_IN,
    async send(caller, { server }) {
      const sender = server.signIn();
      await inviteMember(sender, await addVehicle(sender), OTHER_EMAIL);
      return caller.post('/invitations/redeem', { code: getLatestInvitationCode(server) });
    },
  },
  'POST /vehicles/:id/transfer': {
    allowed: OWNER,
    send: (caller, { vehicle }) =>
      caller.post(`/vehicles/${vehicle.id}/transfer`, { toEmail: OTHER_EMAIL }),
  },
  'GET /transfers': {
    allowed: SIGNED_IN,
    async send(caller, { owner, vehicle }) {
      await startTransfer(owner, vehicle, OTHER_EMAIL);
      return caller.get('/transfers');
    },
  },
  'POST /transfers/:id/accept': createRecipientCase('accept'),
  'POST /transfers/:id/decline': createRecipientCase('decline'),
  'POST /transfers/:id/cancel': {
    allowed: OWNER,
    async send(caller, { owner, vehicle }) {
      const transfer = await startTransfer(owner, vehicle, OTHER_EMAIL);
      return caller.post(`/transfers/${transfer.id}/cancel`);
    },
  },
};
