import { classifyTrip } from './classification.js';

test.each([
  ['business', '', null, { category: 'business', purpose: 'Repair' }],
  ['business', 'Supplies', null, { category: 'business', purpose: 'Supplies' }],
  ['personal', '', null, { category: 'personal', purpose: '' }],
  ['personal', '', 'business', { category: 'business', purpose: 'Repair' }],
  ['business', '', 'personal', { category: 'personal', purpose: '' }],
])(
  'a %s trip for %j, classified as %s for a repair, is %j',
  (category, purpose, next, expected) => {
    expect(classifyTrip({ category, purpose }, { category: next, purpose: 'Repair' })).toEqual(
      expected,
    );
  },
);
