import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../domain/dates.js';
import { readAllRows } from '../support/database.js';
import {
  addMember,
  addRecord,
  addRecurringExpense,
  addTripSummary,
  addVehicle,
  describeError,
  getChanges,
  getLatestInvitationCode,
  inviteMember,
  listVehicles,
  startServerWithVehicle,
  startTransfer,
} from '../support/fixtures.js';

const listTransfers = async (client) => (await client.get('/transfers')).body.items;

async function startServerWithTransfer() {
  const fixture = await startServerWithVehicle();
  const { server, owner, vehicle } = fixture;
  const recipient = server.signIn({ email: 'recipient@example.com' });
  const path = `/transfers/${(await startTransfer(owner, vehicle, recipient.user.email)).id}`;
  return {
    ...fixture,
    recipient,
    path,
    acceptTransfer: () => recipient.post(`${path}/accept`),
    postSecondTransfer: () =>
      owner.post(`/vehicles/${vehicle.id}/transfer`, { toEmail: 'other@example.com' }),
  };
}

describe('while pending', () => {
  test('the recipient sees what goes with the vehicle', async () => {
    const { owner, vehicle, recipient } = await startServerWithTransfer();
    await addRecord(owner, vehicle);
    expect(await listTransfers(recipient)).toMatchObject([
      { direction: 'incoming', vehicleName: 'Peugeot 308', entityCounts: { record: 1 } },
    ]);
  });

  test('the recipient has no access', async () => {
    const { recipient } = await startServerWithTransfer();
    expect(await listVehicles(recipient)).toEqual([]);
  });

  test('a second transfer is blocked', async () => {
    const { postSecondTransfer } = await startServerWithTransfer();
    expect(await postSecondTransfer()).toMatchObject(describeError(409, 'transfer_pending'));
  });

  test('of two simultaneous transfers, one is stored', async () => {
    const mailer = { send: () => new Promise((resolve) => setTimeout(resolve, 20)) };
    const { owner, vehicle } = await startServerWithVehicle({ mailer });
    const responses = await Promise.all(
      ['a@example.com', 'b@example.com'].map((toEmail) =>
        owner.post(`/vehicles/${vehicle.id}/transfer`, { toEmail }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  test('the e-mailed code makes another account the only recipient', async () => {
    const { server, path, acceptTransfer } = await startServerWithTransfer();
    const relayUser = server.signIn();
    await relayUser.post('/invitations/redeem', { code: getLatestInvitationCode(server) });
    expect(await acceptTransfer()).toMatchObject(describeError(403, 'forbidden'));
    expect((await relayUser.post(`${path}/accept`)).body.ownerId).toBe(relayUser.user.id);
  });
});

describe('accept', () => {
  test('moves the vehicle and its records to the recipient', async () => {
    const { owner, vehicle, recipient, acceptTransfer } = await startServerWithTransfer();
    const record = await addRecord(owner, vehicle);
    expect((await acceptTransfer()).body).toMatchObject({ id: vehicle.id, role: 'owner' });
    expect((await getChanges(recipient, vehicle)).items).toMatchObject([{ id: record.id }]);
    expect(await listVehicles(owner)).toEqual([]);
  });

  test('revokes members and invitations', async () => {
    const { server, owner, vehicle, acceptTransfer } = await startServerWithTransfer();
    const editor = addMember(server, vehicle, 'editor');
    await inviteMember(owner, vehicle, 'invitee@example.com');
    await acceptTransfer();
    expect(await listVehicles(editor)).toEqual([]);
    expect(await listVehicles(server.signIn({ email: 'invitee@example.com' }))).toEqual([]);
  });

  test('ends recurring expenses', async () => {
    const { owner, vehicle, recipient, acceptTransfer } = await startServerWithTransfer();
    const { id } = await addRecurringExpense(owner, vehicle);
    await acceptTransfer();
    expect((await recipient.get(`/recurring-expenses/${id}`)).body.endDate).toBe('2026-06-15');
  });

  test('keeps the odometer and leaves the trips with their author', async () => {
    const { owner, vehicle, acceptTransfer } = await startServerWithTransfer();
    await addTripSummary(owner, vehicle);
    expect((await acceptTransfer()).body.odometer).toBe(50_012);
    expect((await owner.get('/trips/summaries')).body.items).toMatchObject([
      { data: { vehicleId: null } },
    ]);
  });

  test("is read-only beside a free recipient's own vehicle", async () => {
    const { server, recipient, acceptTransfer } = await startServerWithTransfer();
    server.clock.advance(1000);
    await addVehicle(recipient);
    server.clock.advance(1000);
    expect((await acceptTransfer()).body.isReadOnly).toBe(true);
  });

  test('can be repeated after a lost response', async () => {
    const { acceptTransfer } = await startServerWithTransfer();
    const { body } = await acceptTransfer();
    expect((await acceptTransfer()).body).toEqual(body);
  });

  test('cannot be repeated to take the vehicle back from a later owner', async () => {
    const { owner, vehicle, recipient, acceptTransfer } = await startServerWithTransfer();
    await acceptTransfer();
    await owner.post(
      `/transfers/${(await startTransfer(recipient, vehicle, owner.user.email)).id}/accept`,
    );
    expect(await acceptTransfer()).toMatchObject(describeError(403, 'forbidden'));
  });

  test('changes nothing when its last statement fails', async () => {
    const { server, owner, vehicle, acceptTransfer } = await startServerWithTransfer();
    await addTripSummary(owner, vehicle);
    await addRecurringExpense(owner, vehicle);
    server.database.$client.exec(
      "CREATE TRIGGER fail BEFORE UPDATE OF owner_id ON vehicles BEGIN SELECT RAISE(ABORT, 'injected'); END",
    );
    const rows = readAllRows(server.database);
    await acceptTransfer().expect(500);
    expect(readAllRows(server.database)).toEqual(rows);
  });
});

describe.each([
  ['declined', 409, ({ recipient, path }) => recipient.post(`${path}/decline`).expect(204)],
  ['cancelled', 409, ({ owner, path }) => owner.post(`${path}/cancel`).expect(204)],
  ['expired', 410, ({ server }) => server.clock.advance(14 * DAY_MS)],
])('once %s', (status, acceptStatus, closeTransfer) => {
  async function startServerWithClosedTransfer() {
    const fixture = await startServerWithTransfer();
    await closeTransfer(fixture);
    return fixture;
  }

  test('it cannot be accepted', async () => {
    const { acceptTransfer } = await startServerWithClosedTransfer();
    expect((await acceptTransfer()).status).toBe(acceptStatus);
  });

  test('only the sender still sees it', async () => {
    const { owner, recipient } = await startServerWithClosedTransfer();
    expect(await listTransfers(owner)).toMatchObject([{ direction: 'outgoing', status }]);
    expect(await listTransfers(recipient)).toEqual([]);
  });

  test('another transfer can start', async () => {
    const { postSecondTransfer } = await startServerWithClosedTransfer();
    expect((await postSecondTransfer()).status).toBe(201);
  });
});
