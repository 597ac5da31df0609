import {
  combineExpectations,
  expectDistance,
  expectDistanceSince,
  expectLatest,
  expectLongestTrip,
  expectOdometer,
  expectTripCount,
  expectTripDistance,
} from './expectations.js';
import { CLIO, inPeriod, LAST_MONTH, THIS_YEAR, withPart } from './filters.js';

export const DISTANCE_QUESTIONS = [
  ['How far did I drive the Clio last month?', expectDistance('Clio', '2026-05-01', '2026-06-01')],
  ['Kilometres in the 208 during 2025', expectDistance('e-208', '2025-01-01', '2026-01-01')],
  ['How many business km this year?', expectTripDistance({ category: 'business', ...THIS_YEAR })],
  ['What is the current mileage of the Renault?', expectOdometer('Clio')],
  [
    'How many kms did I put on the Clio in April?',
    expectDistance('Clio', '2026-04-01', '2026-05-01'),
  ],
  [
    'What distance did the Peugeot cover over the summer of 2025?',
    expectDistance('e-208', '2025-06-01', '2025-09-01'),
  ],
  [
    'How much did I drive for work in 2026?',
    expectTripDistance({ category: 'business', ...THIS_YEAR }),
  ],
  ['What does the Clio’s odometer say?', expectOdometer('Clio')],
  ['How many km are on the Peugeot?', expectOdometer('e-208')],
  [
    'How many kilometers did I rack up in the Clio in 2025?',
    expectDistance('Clio', '2025-01-01', '2026-01-01'),
  ],
  [
    'Distance travelled by the 208 between 1 March and 15 April',
    expectDistance('e-208', '2026-03-01', '2026-04-16'),
  ],
  ['Personal mileage this year', expectTripDistance({ category: 'personal', ...THIS_YEAR })],
  ['Latest odometer reading for the Peugeot', expectOdometer('e-208')],
  ['What’s on the Clio’s clock?', expectOdometer('Clio')],
  ['how many km are on the clio', expectOdometer('Clio')],
  ['current mileage?', combineExpectations(expectOdometer('Clio'), expectOdometer('e-208'))],
  [
    'how many km did I do in the clio last year',
    expectDistance('Clio', '2025-01-01', '2026-01-01'),
  ],
  ['distance covered by the peugeot in april', expectDistance('e-208', '2026-04-01', '2026-05-01')],
  [
    'how much did I drive in May',
    combineExpectations(
      expectDistance('Clio', '2026-05-01', '2026-06-01'),
      expectDistance('e-208', '2026-05-01', '2026-06-01'),
    ),
  ],
  ['work mileage this year', expectTripDistance({ category: 'business', ...THIS_YEAR })],
  [
    'how many business km did I do in the Clio in March',
    expectTripDistance({ category: 'business', ...CLIO, ...inPeriod('2026-03') }),
  ],
  [
    'personal km in the clio in 2026',
    expectTripDistance({ category: 'personal', ...CLIO, ...THIS_YEAR }),
  ],
  [
    'which car did we drive more in 2025',
    combineExpectations(
      expectDistance('Clio', '2025-01-01', '2026-01-01'),
      expectDistance('e-208', '2025-01-01', '2026-01-01'),
    ),
  ],
  [
    'what was the odometer on the clio at the last oil change',
    expectLatest(withPart('engine_oil')),
  ],
  [
    'how far have I driven since the oil change',
    expectDistanceSince('Clio', withPart('engine_oil')),
  ],
  ['what was my longest trip in the Clio', expectLongestTrip(CLIO)],
  ['how many trips did I make in the Clio in May', expectTripCount({ ...CLIO, ...LAST_MONTH })],
  ['kms driven last summer in the Clio', expectDistance('Clio', '2025-06-01', '2025-09-01')],
  ['whats the milage on the pegeot', expectOdometer('e-208')],
];
