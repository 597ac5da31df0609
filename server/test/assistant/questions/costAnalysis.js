import {
  combineExpectations,
  expectCostPerKm,
  expectLargest,
  expectMeanAmount,
  expectMonthlyAverage,
  expectSmallest,
  expectTexts,
  expectTotal,
} from './expectations.js';
import {
  CLIO,
  E208,
  FUEL,
  inPeriod,
  LAST_MONTH,
  LAST_YEAR,
  MAINTENANCE,
  THIS_YEAR,
} from './filters.js';

export const COST_ANALYSIS_QUESTIONS = [
  ['Average monthly spend in 2025', expectMonthlyAverage(LAST_YEAR, 12)],
  ['What does a tank for the Clio cost on average?', expectMeanAmount({ ...CLIO, ...FUEL })],
  ['Cost per km of the Clio in 2025', expectCostPerKm('Clio', 2025)],
  [
    'Did I spend more this year than last year?',
    combineExpectations(expectTotal(THIS_YEAR), expectTotal(LAST_YEAR)),
  ],
  ['Which car costs more to run?', combineExpectations(expectTotal(CLIO), expectTotal(E208))],
  ['What was my most expensive repair?', expectLargest(MAINTENANCE)],
  ['Cheapest toll I paid', expectSmallest({ category: 'tolls' })],
  [
    'how much does it cost to insure the peugeot each month in 2025',
    expectMonthlyAverage({ ...E208, category: 'insurance', ...LAST_YEAR }, 12),
  ],
  [
    'Where did most of my money go in 2025?',
    combineExpectations(expectTotal(LAST_YEAR), expectTotal({ ...FUEL, ...LAST_YEAR })),
  ],
  [
    'Compare fuel costs in 2025 and 2026',
    combineExpectations(
      expectTotal({ ...FUEL, ...LAST_YEAR }),
      expectTotal({ ...FUEL, ...THIS_YEAR }),
    ),
  ],
  [
    'Is the electric one cheaper than the Clio?',
    combineExpectations(expectTotal(CLIO), expectTotal(E208)),
  ],
  ['What’s the biggest single bill I’ve had?', expectLargest({})],
  ['Smallest amount I ever paid for a wash', expectSmallest({ category: 'wash' })],
  ['What do I typically pay for parking?', expectMeanAmount({ category: 'parking' })],
  ['What did every kilometre in the Peugeot cost me last year?', expectCostPerKm('e-208', 2025)],
  [
    'On average, what did fuel cost me a month in 2025?',
    expectMonthlyAverage({ ...FUEL, ...LAST_YEAR }, 12),
  ],
  [
    'Was May dearer than April?',
    combineExpectations(expectTotal(LAST_MONTH), expectTotal(inPeriod('2026-04'))),
  ],
  ['Priciest fill-up of 2025?', expectLargest({ ...FUEL, ...LAST_YEAR })],
  ['Least I’ve paid for maintenance', expectSmallest(MAINTENANCE)],
  ['Usual price of a car wash', expectMeanAmount({ category: 'wash' })],
  ['Clio running cost per kilometre for last year', expectCostPerKm('Clio', 2025)],
  ['how much do I pay a month for the Clio insurance', expectTexts('€48.00')],
  ['what do the cars cost me per month on average in 2025', expectMonthlyAverage(LAST_YEAR, 12)],
  ['what was my biggest bill ever', expectLargest({})],
  ['cheapest garage bill', expectSmallest(MAINTENANCE)],
  [
    'Which car is cheaper to run per km in 2025?',
    combineExpectations(expectCostPerKm('Clio', 2025), expectCostPerKm('e-208', 2025)),
  ],
  [
    'did I spend more on fuel in April or in May',
    combineExpectations(
      expectTotal({ ...FUEL, ...inPeriod('2026-04') }),
      expectTotal({ ...FUEL, ...LAST_MONTH }),
    ),
  ],
  ['average cost of a car wash', expectMeanAmount({ category: 'wash' })],
  ['where does most of my money go', expectTexts('Fuel')],
];
