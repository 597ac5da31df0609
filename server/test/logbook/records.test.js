import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { RECORD_DEFAULTS } from '../../../domain/records.js';
import {
  addMember,
  addRecord,
  addRecurringExpense,
  addVehicle,
  buildRecord,
  describeError,
  describeFieldError,
  getChanges,
  getVehicle,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { getInstantBeforeStart } from '../support/testServer.js';

const DELETED = describeError(410, 'deleted');

async function startServerWithRecord() {
  const fixture = await startServerWithVehicle();
  const { owner, vehicle } = fixture;
  const body = buildRecord(vehicle, { notes: 'First', editedAt: getInstantBeforeStart(60) });
  await addRecord(owner, vehicle, body);
  const path = `/records/${body.id}`;
  const editRecord = async (fields, minuteCount) =>
    (await owner.patch(path, { ...fields, editedAt: getInstantBeforeStart(minuteCount) })).body;
  return { ...fixture, body, path, editRecord };
}

describe('create', () => {
  test('omitted fields get their defaults', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const { id } = await addRecord(owner, vehicle);
    expect((await owner.get(`/records/${id}`)).body).toMatchObject({
      ...RECORD_DEFAULTS,
      amountMinor: 1250,
      currency: 'EUR',
      authorId: owner.user.id,
    });
  });

  test("a fill without energyType gets the vehicle's usual one", async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    expect((await addRecord(owner, vehicle, { kind: 'fuel' })).energyType).toBe('diesel');
  });

  test('text is stored as typed', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const notes = `Révision d'été "15 000" <b>&</b>; 50%\n🚗`;
    const { id } = await addRecord(owner, vehicle, { notes });
    expect((await owner.get(`/records/${id}`)).body.notes).toBe(notes);
  });

  test.each([
    ['date', { date: '2026-02-30' }],
    ['amountMinor', { amountMinor: 12.5 }],
    ['currency', { currency: null }],
    ['odometer', { kind: 'odometer', amountMinor: null }],
    ['amountMinor', { kind: 'odometer', odometer: 1 }],
    ['authorName', { authorName: 'Owner' }],
  ])('an invalid %s is named and nothing is stored', async (field, fields) => {
    const { owner, vehicle } = await startServerWithVehicle();
    expect(await owner.post('/records', buildRecord(vehicle, fields))).toMatchObject(
      describeFieldError(field),
    );
    expect(await getChanges(owner, vehicle)).toMatchObject({ items: [], revision: 0 });
  });

  test('a replay changes neither later edits nor the revision', async () => {
    const { owner, vehicle, body, editRecord } = await startServerWithRecord();
    const editedRecord = await editRecord({ notes: 'Second' }, 30);
    const { revision } = await getVehicle(owner, vehicle);
    expect(await addRecord(owner, vehicle, body)).toEqual(editedRecord);
    expect((await getVehicle(owner, vehicle)).revision).toBe(revision);
  });

  test('a later create of the same id merges its fields', async () => {
    const { owner, vehicle, body } = await startServerWithRecord();
    const resentBody = { ...body, notes: 'Resent', editedAt: getInstantBeforeStart(1) };
    expect((await addRecord(owner, vehicle, resentBody)).notes).toBe('Resent');
  });

  test("the id of another vehicle's record is refused", async () => {
    const { server, body } = await startServerWithRecord();
    const stranger = server.signIn();
    const response = await stranger.post(
      '/records',
      buildRecord(await addVehicle(stranger), { id: body.id }),
    );
    expect(response).toMatchObject(describeError(403, 'forbidden'));
  });
});

describe('update', () => {
  test('the last write wins per field', async () => {
    const { editRecord } = await startServerWithRecord();
    await editRecord({ notes: 'Later' }, 10);
    expect(await editRecord({ notes: 'Earlier', vendor: 'Garage' }, 20)).toMatchObject({
      notes: 'Later',
      vendor: 'Garage',
      updatedAt: getInstantBeforeStart(10),
    });
  });

  test('a later write of the stored value wins over an earlier change', async () => {
    const { editRecord } = await startServerWithRecord();
    await editRecord({ notes: 'First' }, 10);
    expect((await editRecord({ notes: 'Earlier' }, 20)).notes).toBe('First');
  });

  test('a phone whose clock is ahead does not block later edits', async () => {
    const { owner, path, editRecord } = await startServerWithRecord();
    await owner.patch(path, { notes: 'Ahead', editedAt: '2099-01-01T00:00:00.000Z' });
    expect((await editRecord({ notes: 'Now' }, 0)).notes).toBe('Now');
  });

  test('kind is immutable', async () => {
    const { owner, path } = await startServerWithRecord();
    expect(await owner.patch(path, { kind: 'fuel' })).toMatchObject(describeFieldError('kind'));
  });

  test('an unknown id gives 404', async () => {
    const { owner } = await startServerWithVehicle();
    expect(await owner.patch(`/records/${randomUUID()}`, {})).toMatchObject(
      describeError(404, 'not_found'),
    );
  });
});

describe('delete', () => {
  test('wins over a later edit and a replayed create', async () => {
    const { owner, body, path } = await startServerWithRecord();
    await owner.delete(path).expect(204);
    expect(await owner.patch(path, { notes: 'Later' })).toMatchObject(DELETED);
    expect(await owner.post('/records', body)).toMatchObject(DELETED);
  });

  test('is idempotent', async () => {
    const { owner, path } = await startServerWithRecord();
    await owner.delete(path);
    expect((await owner.delete(path)).status).toBe(204);
  });

  test('an editor deletes their own record', async () => {
    const { server, vehicle } = await startServerWithVehicle();
    const editor = addMember(server, vehicle, 'editor');
    const { id } = await addRecord(editor, vehicle);
    expect((await editor.delete(`/records/${id}`)).status).toBe(204);
  });
});

describe('occurrences of a recurring expense', () => {
  test.each([
    ['2026-03-05', 201],
    ['2026-03-06', 410],
  ])('with an endDate of 2026-03-05, %s gets %i', async (date, status) => {
    const { owner, vehicle } = await startServerWithVehicle();
    const series = await addRecurringExpense(owner, vehicle, { endDate: '2026-03-05' });
    const response = await owner.post(
      '/records',
      buildRecord(vehicle, { seriesId: series.id, date }),
    );
    expect(response.status).toBe(status);
  });

  test('a deleted series takes no occurrence', async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const series = await addRecurringExpense(owner, vehicle);
    await owner.delete(`/recurring-expenses/${series.id}`);
    expect(
      await owner.post('/records', buildRecord(vehicle, { seriesId: series.id })),
    ).toMatchObject(DELETED);
  });

  test("a second phone's generated copy keeps the user's edit", async () => {
    const { owner, vehicle } = await startServerWithVehicle();
    const occurrence = buildRecord(vehicle, { editedAt: '1970-01-01T00:00:00.000Z' });
    await addRecord(owner, vehicle, occurrence);
    await owner.patch(`/records/${occurrence.id}`, { amountMinor: 999 });
    expect((await addRecord(owner, vehicle, occurrence)).amountMinor).toBe(999);
  });
});

describe('the author of a create', () => {
  test('is the member whom authorId names', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const { user } = addMember(server, vehicle, 'editor');
    expect((await addRecord(owner, vehicle, { authorId: user.id })).authorId).toBe(user.id);
  });

  test('is null when authorId names a user without access to the vehicle', async () => {
    const { server, owner, vehicle } = await startServerWithVehicle();
    const record = await addRecord(owner, vehicle, { authorId: server.signIn().user.id });
    expect(record).toMatchObject({ authorId: null, authorName: null });
  });
});
