import { expectLatest, expectRecords, expectTexts } from './expectations.js';
import { inPeriod, isAbove, isBetween, MAINTENANCE, THIS_YEAR, withPart } from './filters.js';

export const SEARCH_QUESTIONS = [
  ['Find 5W-30', expectRecords({ title: 'Oil change' })],
  ['Search for peage', expectRecords({ category: 'tolls' })],
  ['What is the VIN of the Clio?', expectTexts('VF1RJA00000000001')],
  [
    'Anything from Dardilly in 2026?',
    expectRecords({ vendor: 'Relais de Dardilly', ...THIS_YEAR }),
  ],
  [
    'Do any of my notes talk about a defect?',
    expectRecords({ title: 'Roadworthiness inspection' }),
  ],
  ['Pull up the Bellecour receipts', expectRecords({ vendor: 'Parking Bellecour' })],
  ['What’s the Peugeot’s number plate?', expectTexts('FR-917-ZD')],
  ['find the invoice for the brake pads', expectLatest(withPart('brake_front'))],
  ['where is my insurance certificate', expectTexts('Documents tab')],
  ['show me the carte grise', expectTexts('Documents tab')],
  ['what documents do I have for the Clio', expectTexts('Documents tab')],
  ['what’s the number plate of the peugeot', expectTexts('FR-917-ZD')],
  ['chassis number of the clio', expectTexts('VF1RJA00000000001')],
  ['what year is the renault', expectTexts('2019')],
  [
    'show everything from Relais de Dardilly in 2026',
    expectRecords({ vendor: 'Relais de Dardilly', ...THIS_YEAR }),
  ],
  ['anything over €150', expectRecords({ amountMinor: isAbove(15_000) })],
  ['what did I log on 23 May', expectRecords(inPeriod('2026-05-23'))],
  ['search bellecour', expectRecords({ vendor: 'Parking Bellecour' })],
  [
    'list the repairs between 100 and 200 euros',
    expectRecords({ ...MAINTENANCE, amountMinor: isBetween(10_000, 20_000) }),
  ],
];
