import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { dumpRowsAsText } from '../support/database.js';
import {
  addMember,
  addRecord,
  addRecurringExpense,
  addTripSummary,
  addVehicle,
  buildReceipt,
  describeError,
  getChanges,
  getLatestInvitationCode,
  inviteMember,
  listVehicles,
  startServerWithVehicle,
  startTransfer,
} from '../support/fixtures.js';
import { createTemporaryDirectory } from '../support/processes.js';
import { getInstantBeforeStart, startTestServer } from '../support/testServer.js';

describe('PATCH /me', () => {
  test('the last write wins per field', async () => {
    const client = (await startTestServer()).signIn();
    await client.patch('/me', { units: 'mi', editedAt: getInstantBeforeStart(1) });
    const olderEdit = { units: 'km', currency: 'GBP', editedAt: getInstantBeforeStart(2) };
    expect((await client.patch('/me', olderEdit)).body).toMatchObject({
      units: 'mi',
      currency: 'GBP',
    });
  });

  test("a new name reaches other members' copies of the user's records", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const viewer = addMember(server, vehicle, 'viewer');
    await addRecord(owner, vehicle);
    const { revision } = await getChanges(viewer, vehicle);
    await owner.patch('/me', { displayName: 'Driver' });
    const { items } = await getChanges(viewer, vehicle, revision);
    expect(items).toMatchObject([{ data: { authorName: 'Driver' } }]);
  });
});

describe('DELETE /me', () => {
  test("leaves no row with the account's id or address", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const neighbour = server.signIn();
    const sharedVehicle = await addVehicle(neighbour);
    await inviteMember(neighbour, sharedVehicle, owner.user.email);
    await startTransfer(neighbour, sharedVehicle, owner.user.email);
    await startTransfer(owner, vehicle, neighbour.user.email);
    await owner.post('/billing/receipts', buildReceipt());
    await owner.post('/auth/code', { email: owner.user.email });
    for (const target of await listVehicles(owner)) {
      await addRecord(owner, target);
      await addRecurringExpense(owner, target);
      await addTripSummary(owner, target);
    }

    await owner.delete('/me').expect(200);

    const rowsText = dumpRowsAsText(server.database);
    expect(rowsText).not.toContain(owner.user.id);
    expect(rowsText).not.toContain(owner.user.email);
  });

  test("leaves none of the account's text in the database file", async () => {
    const dataDirectory = createTemporaryDirectory();
    const { server, owner, vehicle } = await startServerWithVehicle({ dataDirectory });
    await addRecord(owner, vehicle, { notes: 'Private note '.repeat(300) });
    await owner.delete('/me').expect(200);
    const client = server.database.$client;
    client.pragma('wal_checkpoint(TRUNCATE)');
    expect(readFileSync(client.name).includes('Private note')).toBe(false);
  });

  test.each([
    ['an invitation', inviteMember, '/vehicles'],
    ['a transfer', startTransfer, '/transfers'],
  ])('keeps %s to its address that another account claimed', async (_name, send, listPath) => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const [spareAccount, mainAccount] = [server.signIn(), server.signIn()];
    await send(owner, vehicle, spareAccount.user.email);
    await mainAccount
      .post('/invitations/redeem', { code: getLatestInvitationCode(server) })
      .expect(200);
    await spareAccount.delete('/me').expect(200);
    expect((await mainAccount.get(listPath)).body.items).toHaveLength(1);
  });

  test('ends every session', async () => {
    const { server, owner } = await startServerWithVehicle();
    const tablet = server.signIn({ email: owner.user.email });
    await owner.delete('/me');
    expect(await tablet.get('/me')).toMatchObject(describeError(401, 'unauthenticated'));
  });

  test("removes the owner's vehicles from their members", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const viewer = addMember(server, vehicle, 'viewer');
    await owner.delete('/me');
    expect(await listVehicles(viewer)).toEqual([]);
  });

  test("keeps records on other people's vehicles, without an author", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    const record = await addRecord(editor, vehicle);
    const { revision } = await getChanges(owner, vehicle);
    await editor.delete('/me');
    const { items } = await getChanges(owner, vehicle, revision);
    expect(items).toMatchObject([{ data: { id: record.id, authorId: null, authorName: null } }]);
  });

  test("reports the user's trips on other people's vehicles as deleted", async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    const { tripId } = await addTripSummary(editor, vehicle);
    await editor.delete('/me');
    expect((await getChanges(owner, vehicle)).items).toMatchObject([{ id: tripId, deleted: true }]);
  });
});
