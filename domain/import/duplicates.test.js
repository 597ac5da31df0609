import { RECORD_DEFAULTS } from '../records.js';
import { findDoubleSubmissions, findExistingRecords } from './duplicates.js';

const createToll = (fields) => ({
  ...RECORD_DEFAULTS,
  id: 'toll',
  kind: 'expense',
  category: 'tolls',
  date: '2025-01-01',
  amountMinor: 800,
  currency: 'EUR',
  ...fields,
});
const toRows = (...records) => records.map((record) => ({ entry: {}, record }));

test('two equal tolls in one file are not a double submission', () => {
  expect(findDoubleSubmissions(toRows(createToll(), createToll())).size).toBe(0);
});

test('an existing record accounts for one row only', () => {
  expect(findExistingRecords(toRows(createToll(), createToll()), [createToll()]).size).toBe(1);
});

test('an exact match is paired before a probable one', () => {
  const rows = toRows(createToll({ title: 'North' }), createToll({ title: 'South' }));
  expect([...findExistingRecords(rows, [createToll({ title: 'South' })]).keys()]).toEqual([
    rows[1],
  ]);
});

test('a record typed without its odometer matches the row that has one', () => {
  expect(findExistingRecords(toRows(createToll({ odometer: 500 })), [createToll()]).size).toBe(1);
});

test('a record edited since the export matches its row by id', () => {
  const rows = [{ entry: { sourceId: 'toll' }, record: createToll() }];
  expect(findExistingRecords(rows, [createToll({ amountMinor: 900 })]).size).toBe(1);
});
