import { expect, test } from 'vitest';
import { isDoubtfulField } from '../../../domain/documents/scans.js';
import { computeCheckDigit } from '../../src/scanning/registration/checkDigits.js';
import { readRegistrationFields } from '../../src/scanning/registration/readRegistrationFields.js';
import { TODAY, toTranscript } from './transcripts.js';

const ZONE = [
  'CRFRAFP417LP8JYAMTMC53RY93759681104260VP<<<<',
  'CI<<YAMAHA<<<<<<<<TRACER<<<<<<<2011AS7532142',
].join('\n');

const readFields = (text, score) => readRegistrationFields([toTranscript(text, score)], TODAY);

function readValues(text, score) {
  const entries = Object.entries(readFields(text, score));
  return Object.fromEntries(entries.map(([name, { value }]) => [name, value]));
}

test('computeCheckDigit matches the example of ICAO 9303', () => {
  expect(computeCheckDigit('AB2134<<<')).toBe('5');
});

test('the lettered fields of a French certificate are read', () => {
  const text = `A. GH-482-KT   B 14/03/2019
D.1 CITROEN
D.2.1 M10CTRVP000A123
D.3 C3 AIRCROSS E. VF7SXHMRVKT123456
P.1 1199 P.2 81 P.3 ES P.6 5
I 02/09/2022`;
  expect(readValues(text)).toEqual({
    plate: 'GH-482-KT',
    year: 2019,
    make: 'CITROEN',
    model: 'C3 AIRCROSS',
    vin: 'VF7SXHMRVKT123456',
    fuelType: 'petrol',
    fiscalPower: 5,
  });
});

test('captions after the codes are skipped', () => {
  const text = `A Registration number  AB12 CDE
B: Date of first registration  01.09.2012
D.1: Make  FORD
D.3: Model  FOCUS ZETEC
P.3: Type of fuel  HEAVY OIL`;
  expect(readValues(text)).toEqual({
    plate: 'AB12 CDE',
    year: 2012,
    make: 'FORD',
    model: 'FOCUS ZETEC',
    fuelType: 'diesel',
  });
});

test('values under their captions are read', () => {
  const text = `D.1 Marque       D.3 Modèle
TESLA            MODEL 3
P.3 Énergie      P.6 Puissance fiscale
EL               9`;
  expect(readValues(text)).toEqual({
    make: 'TESLA',
    model: 'MODEL 3',
    fuelType: 'electric',
    fiscalPower: 9,
  });
});

test('the machine-readable zone alone gives five fields', () => {
  expect(readValues(ZONE)).toEqual({
    plate: 'FP-417-LP',
    vin: 'JYAMTMC53RY937596',
    year: 2011,
    make: 'YAMAHA',
    model: 'TRACER',
  });
});

test("the zone's check digit selects between two readings of the VIN", () => {
  const text = `E. JYAMTMC53RY937596\n${ZONE.replace('MC53', 'MCS3')}`;
  expect(readValues(text, 0.5).vin).toBe('JYAMTMC53RY937596');
});

test('a VIN that fails its check digit is doubtful', () => {
  expect(isDoubtfulField(readFields(ZONE.replace('MC53', 'MCS3')).vin)).toBe(true);
});

test('letters and digits of a plate are corrected by position', () => {
  expect(readValues('A. A8-1O3-CD').plate).toBe('AB-103-CD');
});

test('a date without the code B gives a doubtful year', () => {
  expect(isDoubtfulField(readFields('AB-123-CD    04/12/2009').year)).toBe(true);
});

test("the make in an owner's name loses to field D.1", () => {
  expect(readValues('C.1 RENAULT LOCATION\nD.1 DACIA').make).toBe('DACIA');
});

test('a dash under a caption is no value', () => {
  expect(readValues('D.1 Marque    P.3 Énergie\nTESLA         —')).toEqual({ make: 'TESLA' });
});

test('unrelated text gives no field', () => {
  expect(readValues('Shopping list\nbread and milk')).toEqual({});
});
