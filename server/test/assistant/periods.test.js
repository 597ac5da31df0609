import { expect, test } from 'vitest';
import { interpretText } from './fixtures.js';

test.each([
  ['yesterday', '2026-06-14', '2026-06-14'],
  ['last week', '2026-06-08', '2026-06-14'],
  ['in March', '2026-03-01', '2026-03-31'],
  ['in November', '2025-11-01', '2025-11-30'],
  ['last June', '2025-06-01', '2025-06-30'],
  ['in feb last year', '2025-02-01', '2025-02-28'],
  ['on the 3rd of May', '2026-05-03', '2026-05-03'],
  ['in the last 30 days', '2026-05-17', '2026-06-15'],
  ['over the last year', '2025-06-16', '2026-06-15'],
  ['two months ago', '2026-04-01', '2026-04-30'],
  ['the year before last', '2024-01-01', '2024-12-31'],
  ['last quarter', '2026-01-01', '2026-03-31'],
  ['in the second half of 2025', '2025-07-01', '2025-12-31'],
  ['last summer', '2025-06-01', '2025-08-31'],
  ['this winter', '2025-12-01', '2026-02-28'],
  ['since the start of the year', '2026-01-01', '2026-06-15'],
  ['after April', '2026-05-01', '2026-06-15'],
  ['before 2026', '1900-01-01', '2025-12-31'],
  ['from November to February', '2025-11-01', '2026-02-28'],
  ['from March 2024 to May', '2024-03-01', '2024-05-31'],
  ['between 2026-01-10 and 2026-02-20', '2026-01-10', '2026-02-20'],
])('"%s" runs from %s to %s', (text, startDate, endDate) => {
  expect(interpretText(`What did I spend ${text}?`)).toMatchObject({
    periods: [{ startDate, endDate }],
    terms: [],
  });
});

test.each(['on 31 February', 'from 2026 to 2024', 'on 2026-13-01', 'on 12/05/2026'])(
  '"%s" is refused',
  (text) => {
    expect(interpretText(`What did I spend ${text}?`).intent).toBe('invalidDate');
  },
);

test.each([
  ['more than last year', ['2026-01-01', '2025-01-01']],
  ['in 2025 compared to the year before', ['2025-01-01', '2024-01-01']],
  ['in March and April 2024', ['2024-03-01', '2024-04-01']],
])('"%s" names periods that start on %j', (text, startDates) => {
  expect(interpretText(`Did I spend ${text}?`).periods.map(({ startDate }) => startDate)).toEqual(
    startDates,
  );
});

test.each(['May I see my costs?', 'What did the winter tyres cost?'])('"%s" has none', (text) => {
  expect(interpretText(text).periods).toEqual([]);
});
