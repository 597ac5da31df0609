import { describe, expect, test } from 'vitest';
import {
  addMember,
  buildRecord,
  describeError,
  describeFieldError,
  getLatestInvitationCode,
  inviteMember,
  listVehicles,
  startServerWithVehicle,
} from '../support/fixtures.js';

const INVITEE_EMAIL = 'invitee@example.com';
const INVALID_CODE = describeError(404, 'invalid_invitation_code');

const listMembers = async (client, vehicle) =>
  (await client.get(`/vehicles/${vehicle.id}/members`)).body.items;
const postInvitation = (owner, vehicle, invitedEmail = INVITEE_EMAIL) =>
  owner.post(`/vehicles/${vehicle.id}/share`, { invitedEmail, role: 'viewer' });

async function startServerWithInvitation() {
  const fixture = await startServerWithVehicle();
  const { server, owner, vehicle } = fixture;
  const member = await inviteMember(owner, vehicle, INVITEE_EMAIL, 'viewer');
  const memberPath = `/vehicles/${vehicle.id}/members/${member.id}`;
  return { ...fixture, memberPath, code: getLatestInvitationCode(server) };
}

describe('invitations', () => {
  test('the invitee gets an e-mail that names the vehicle', async () => {
    const { server } = await startServerWithInvitation();
    expect(server.mailbox).toMatchObject([
      { to: INVITEE_EMAIL, subject: 'owner shared a Peugeot 308 with you' },
    ]);
  });

  test('an unknown address becomes a member when it signs up', async () => {
    const { server, owner, vehicle } = await startServerWithInvitation();
    const invitee = server.signIn({ email: INVITEE_EMAIL });
    expect((await listMembers(owner, vehicle))[1]).toMatchObject({
      status: 'active',
      name: 'invitee',
    });
    expect(await listVehicles(invitee)).toMatchObject([
      { id: vehicle.id, role: 'viewer', isShared: true },
    ]);
  });

  test('a signed-in invitee becomes a member at their next sync', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const invitee = server.signIn({ email: INVITEE_EMAIL });
    await postInvitation(owner, vehicle);
    await listVehicles(invitee);
    expect(await listVehicles(owner)).toMatchObject([{ isShared: true }]);
  });

  test('known and unknown addresses look the same', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    server.signIn({ email: INVITEE_EMAIL });
    await postInvitation(owner, vehicle);
    await postInvitation(owner, vehicle, 'unknown@example.com');
    const pendingMember = { status: 'pending', userId: null, name: null };
    expect(await listMembers(owner, vehicle)).toMatchObject([
      { role: 'owner' },
      pendingMember,
      pendingMember,
    ]);
  });

  test("the owner's own address is refused", async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    expect(await postInvitation(owner, vehicle, owner.user.email)).toMatchObject(
      describeFieldError('invitedEmail'),
    );
  });

  test('an active member is not invited again', async () => {
    const { server, owner, vehicle } = await startServerWithInvitation();
    server.signIn({ email: INVITEE_EMAIL });
    expect(await postInvitation(owner, vehicle)).toMatchObject(
      describeError(409, 'already_member'),
    );
  });

  test('a revoked member can be invited again', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const formerMember = addMember(server, vehicle, 'editor', {
      email: INVITEE_EMAIL,
      status: 'revoked',
    });
    await postInvitation(owner, vehicle);
    expect(await listVehicles(formerMember)).toMatchObject([{ role: 'viewer' }]);
  });

  test('one sender invites one address 5 times a day', async () => {
    const { owner, vehicle } = await startServerWithVehicle({ rateLimitMultiplier: 1 });
    for (let index = 0; index < 5; index++) await postInvitation(owner, vehicle).expect(201);
    expect(await postInvitation(owner, vehicle)).toMatchObject(describeError(429, 'rate_limited'));
  });
});

describe('invitation codes', () => {
  const redeemCode = (client, code) => client.post('/invitations/redeem', { code });

  test('a relay address joins with the code, in any case and spacing', async () => {
    const { server, vehicle, code } = await startServerWithInvitation();
    const invitee = server.signIn({ email: 'abc@privaterelay.appleid.com' });
    await redeemCode(invitee, code.toLowerCase().replaceAll('-', ' '));
    expect(await listVehicles(invitee)).toMatchObject([{ id: vehicle.id, role: 'viewer' }]);
  });

  test('a code works once', async () => {
    const { server, code } = await startServerWithInvitation();
    await redeemCode(server.signIn(), code).expect(200);
    expect(await redeemCode(server.signIn(), code)).toMatchObject(INVALID_CODE);
  });

  test("a revoked invitation's code is refused", async () => {
    const { server, owner, memberPath, code } = await startServerWithInvitation();
    await owner.delete(memberPath);
    expect(await redeemCode(server.signIn(), code)).toMatchObject(INVALID_CODE);
  });

  test('a member who redeems a code keeps one membership', async () => {
    const { server, owner, vehicle, memberPath, code } = await startServerWithInvitation();
    const editor = addMember(server, vehicle, 'editor');
    await redeemCode(editor, code).expect(200);
    await owner.delete(memberPath);
    expect(await listVehicles(editor)).toEqual([]);
  });
});

describe('members', () => {
  test('a member sees neither addresses nor pending invitations', async () => {
    const { server, vehicle } = await startServerWithInvitation();
    expect(await listMembers(addMember(server, vehicle, 'editor'), vehicle)).toMatchObject([
      { role: 'owner', invitedEmail: null },
      { role: 'editor', invitedEmail: null },
    ]);
  });

  test('a role change applies at once', async () => {
    const { server, owner, vehicle, memberPath } = await startServerWithInvitation();
    const invitee = server.signIn({ email: INVITEE_EMAIL });
    await owner.patch(memberPath, { role: 'editor' });
    expect((await invitee.post('/records', buildRecord(vehicle))).status).toBe(201);
  });

  test('a role change cannot make an owner', async () => {
    const { owner, memberPath } = await startServerWithInvitation();
    expect(await owner.patch(memberPath, { role: 'owner' })).toMatchObject(
      describeFieldError('role'),
    );
  });

  test('a revoked member loses the vehicle', async () => {
    const { server, owner, memberPath } = await startServerWithInvitation();
    const invitee = server.signIn({ email: INVITEE_EMAIL });
    await owner.delete(memberPath);
    expect(await listVehicles(invitee)).toEqual([]);
  });

  test('a member who leaves loses the vehicle, and the others keep it', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    addMember(server, vehicle, 'viewer');
    const editor = addMember(server, vehicle, 'editor');
    await editor.post(`/vehicles/${vehicle.id}/leave`);
    expect(await listMembers(owner, vehicle)).toMatchObject([
      { role: 'owner' },
      { role: 'viewer' },
    ]);
  });
});
