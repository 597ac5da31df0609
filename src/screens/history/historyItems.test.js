import { listHistoryItems } from './historyItems';

test('a month that the page has no totals for has an empty list of them', () => {
  const page = { records: [{ id: 'record', date: '2027-01-10' }], monthTotals: {} };
  expect(listHistoryItems([page])[0]).toMatchObject({ month: '2027-01', totals: [] });
});
