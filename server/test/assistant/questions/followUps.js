import {
  expectDistance,
  expectEconomy,
  expectLatest,
  expectRecords,
  expectTexts,
  expectTotal,
  expectTotalOnly,
} from './expectations.js';
import {
  CLIO,
  E208,
  FUEL,
  inPeriod,
  isNot,
  LAST_MONTH,
  LAST_YEAR,
  THIS_YEAR,
  withPart,
} from './filters.js';

/** " > " separates the turns of a conversation; the last one is checked. */
export const FOLLOW_UP_QUESTIONS = [
  ['Fuel spend this year > And last year?', expectTotal({ ...FUEL, ...LAST_YEAR })],
  [
    'How much did the Clio cost in 2025? > What about the Peugeot?',
    expectTotal({ ...E208, ...LAST_YEAR }),
  ],
  ['Tolls in 2025 > and insurance?', expectTotal({ category: 'insurance', ...LAST_YEAR })],
  ['When was the last oil change? > How much did it cost?', expectLatest(withPart('engine_oil'))],
  ['When was the last oil change? > When is the next one?', expectTexts('60,000 km')],
  ['Consumption of the Clio in 2025 > and this year?', expectEconomy({ ...CLIO, ...THIS_YEAR })],
  [
    'What did the Clio cost in 2025? > How much of that was fuel?',
    expectTotal({ ...CLIO, ...FUEL, ...LAST_YEAR }),
  ],
  ['When were the front brakes done? > and the tyres', expectLatest(withPart('tyre_front'))],
  [
    'How far did the Clio go in March? > the other one?',
    expectDistance('e-208', '2026-03-01', '2026-04-01'),
  ],
  [
    'How much on tolls this year? > just the Clio',
    expectTotal({ ...CLIO, category: 'tolls', ...THIS_YEAR }),
  ],
  ['Fuel costs in March > ok and April?', expectTotal({ ...FUEL, ...inPeriod('2026-04') })],
  [
    'When did I replace the battery? > what was the mileage then?',
    expectLatest(withPart('battery')),
  ],
  ['When was the last oil change? > Is there anything due?', expectTexts('Insurance renewal')],
  [
    'how much did I spend on tolls this year > and last year?',
    expectTotal({ category: 'tolls', ...LAST_YEAR }),
  ],
  [
    'fuel costs for the clio in May > and the peugeot?',
    expectTotal({ ...E208, ...FUEL, ...LAST_MONTH }),
  ],
  ['when was the battery changed > how much was that', expectTotalOnly(withPart('battery'))],
  ['when was the last oil change > when is the next one', expectTexts('Oil change', '959 km')],
  [
    'how much on parking in 2025 > what about tolls',
    expectTotal({ category: 'tolls', ...LAST_YEAR }),
  ],
  ['when did I get the brake pads done > where?', expectTexts('Garage des Canuts')],
  ['total costs in 2025 > just the Clio', expectTotal({ ...CLIO, ...LAST_YEAR })],
  ['total costs in 2025 > without fuel', expectTotal({ kind: isNot('fuel'), ...LAST_YEAR })],
  [
    'how far did the clio go in April > and May',
    expectDistance('Clio', '2026-05-01', '2026-06-01'),
  ],
  [
    'how much did I spend on the clio in 2025 > and the other car?',
    expectTotal({ ...E208, ...LAST_YEAR }),
  ],
  [
    'how much did I spend on washes in 2025 > show me them',
    expectRecords({ category: 'wash', ...LAST_YEAR }),
  ],
  [
    'how much did I spend on tolls in 2025 > when is the inspection due?',
    expectTexts('1 May 2027', '13 Feb 2027'),
  ],
];
