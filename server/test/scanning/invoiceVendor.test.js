import { describe, expect, test } from 'vitest';
import { isDoubtfulField } from '../../../domain/documents/scans.js';
import { readFields, testValues } from './invoiceCases.js';

const WORK_LINES = Array(12).fill('1  10,00').join('\n');

describe('vendor', () => {
  testValues('vendor', [
    ['skips the title', 'FACTURE\nGarage du Port\n4 rue Haute', 'Garage du Port'],
    ['ends before the address', 'Garage du Port - 4 rue Haute - Brest', 'Garage du Port'],
    ['ends before the company number', 'Hilltop Ltd (Co. No: 20154)', 'Hilltop Ltd'],
    ['has no final comma', 'Hilltop Motors,\n4 Mill Road', 'Hilltop Motors'],
    [
      'skips the card header',
      'CARTE BANCAIRE\nSANS CONTACT\nRELAIS DU VAL\n30100 ALES',
      'RELAIS DU VAL',
    ],
    ['may follow “customer copy”', 'CUSTOMER COPY\nHilltop Fuel\n4 Mill Road', 'Hilltop Fuel'],
    ['may be initials', 'A.B.C. Motors\n4 Mill Road', 'A.B.C. Motors'],
    ['may start with a number', '24 Hour Recovery Ltd\n4 Mill Road', '24 Hour Recovery Ltd'],
    ['may start with a title', 'Mr Clutch Ltd\n4 Mill Road', 'Mr Clutch Ltd'],
    ['is not a private customer', 'Mr Smith\n4 Mill Road', undefined],
    ['is not a business customer', 'Bill to\nOak Joinery Ltd\n4 Mill Road', undefined],
    [
      'is not a line of the address',
      'Hilltop\nNo: 20154\nUnit 3\nNorth Estate\n43300 Lakeside',
      'Hilltop',
    ],
    [
      'comes from the legal notice under a logo',
      `FACTURE\n${WORK_LINES}\nSARL Mécaval au capital de 5 000 €`,
      'SARL Mécaval',
    ],
    ['is not a legal form alone', `${WORK_LINES}\nSARL au capital de 5 000 €`, undefined],
  ]);

  test.each([
    ['a digit in a word', 'H1LLTOP MOTORS LTD\n4 Mill Road', true],
    ['a name that may wrap', 'North Coast\nMotors Ltd\n4 Mill Road', true],
    ['a plain letterhead', 'Hilltop Motors Ltd\n4 Mill Road', false],
  ])('is doubtful or not: %s', (_description, text, isDoubtful) => {
    expect(isDoubtfulField(readFields(text).vendor)).toBe(isDoubtful);
  });
});
