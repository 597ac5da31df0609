import { createFormatter } from '../../domain/formatting/createFormatter';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { listMonthOptions } from './trips';

test('the months on offer run from today back to the first trip, whatever their lengths', () => {
  const formatter = createFormatter('en-GB', DEFAULT_PREFERENCES);
  expect(listMonthOptions('2026-12-31', '2027-03-31', formatter)).toEqual([
    { value: '2027-03', label: 'March 2027' },
    { value: '2027-02', label: 'February 2027' },
    { value: '2027-01', label: 'January 2027' },
    { value: '2026-12', label: 'December 2026' },
  ]);
});
