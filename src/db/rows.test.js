import fc from 'fast-check';

import { createOfflineDevice } from '../../dev/testing/devices';
import { findRow, upsertRows } from './rows';
import { namedLocations } from './schema/trips';

test('any text and number are stored exactly', async () => {
  const { account } = await createOfflineDevice();
  const anyDegrees = fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 7e6);
  const anyRow = fc.record(
    { id: fc.uuid(), name: fc.string({ unit: 'grapheme' }), lat: anyDegrees, lng: anyDegrees },
    { noNullPrototype: true },
  );
  const property = fc.asyncProperty(anyRow, async (row) => {
    await account.database.write((db) => upsertRows(db, namedLocations, [row]));
    expect(await findRow(account.db, namedLocations, row.id)).toEqual(row);
  });
  await fc.assert(property);
});
