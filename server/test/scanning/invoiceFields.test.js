import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isDoubtfulField } from '../../../domain/documents/scans.js';
import { readFields, readOcrFields, testValues } from './invoiceCases.js';

describe('amountMinor', () => {
  testValues('amountMinor', [
    ['is the total with tax', 'Total HT  180,00\nTVA 20 %  36,00\nTotal T.T.C.  216,00 €', 21_600],
    ['is not the cash tendered', 'TOTAL  45,20\nESPECES  50,00\nRENDU  4,80', 4520],
    [
      'is not the balance after a deposit',
      'Total TTC  600,00\nAcompte  200,00\nNet à payer  400,00',
      60_000,
    ],
    ['is not the share capital', 'Montant  89,00 €\nSARL au capital de 15 000,00 €', 8900],
    [
      'is not the pre-authorised amount',
      'Montant max autorisé  150,00\nMONTANT REEL  62,10 EUR',
      6210,
    ],
    [
      'is read under its column header',
      'Total HT   TVA      Total TTC\n100,00     20,00    120,00',
      12_000,
    ],
    ['accepts grouped thousands', 'Total due  $1,234.56', 123_456],
    ['accepts the sign as separator', 'TOTAL  45€50', 4550],
    ['is computed when its line is lost', 'Total HT  180,00\nTVA 20 %  36,00', 21_600],
    ['is negative on a credit note', 'Avoir AV-12\nTotal TTC  50,00 €', -5000],
    ['is not negative for a negative payment', 'Total  53.80\nVisa  -53.80', 5380],
    [
      'is rounded as the change shows',
      'Total incl. VAT  46.53\nTotal rounded  46.55\nCash  50.00\nChange  3.45',
      4655,
    ],
    [
      'is a subtotal that the change confirms',
      'Subtotal  53.00\nCash  60.00\nChange  7.00\nTaxable amount  50.00',
      5300,
    ],
    ['keeps its cents beside a stray yen sign', '2 ¥\nTotal  45.20', 4520],
    ['has no decimals in yen', 'Total  ¥4,500', 4500],
    ['is not a date', 'Total le 12.03.2024', undefined],
  ]);

  test('is doubtful without a label', () => {
    expect(isDoubtfulField(readFields('12,00\n30,50').amountMinor)).toBe(true);
  });

  test('is doubtful when the change contradicts it', () => {
    const { amountMinor } = readFields('Total  30.50\nCash  50.00\nChange  19.10');
    expect(isDoubtfulField(amountMinor)).toBe(true);
  });

  test('stays doubtful when only one OCR pass reads the contradiction', () => {
    const fields = readOcrFields('Total  30.50\nCash  50.00\nChange  19.10', 'Total  30.50');
    expect(isDoubtfulField(fields.amountMinor)).toBe(true);
  });

  test('is doubtful when more is due', () => {
    const { amountMinor } = readFields('Total inc. VAT  14.50\nGrand total  14.50\nTo pay  14.90');
    expect(isDoubtfulField(amountMinor)).toBe(true);
  });

  test('is doubtful when the OCR passes disagree', () => {
    expect(isDoubtfulField(readOcrFields('Total  86,00', 'Total  36,00').amountMinor)).toBe(true);
  });

  test('follows the pass in which the totals add up', () => {
    const { amountMinor } = readOcrFields(
      'Total TTC  276,00',
      'HT  180,00\nTVA  36,00\nTotal TTC  216,00',
    );
    expect([amountMinor.value, isDoubtfulField(amountMinor)]).toEqual([21_600, false]);
  });

  test('equals any printed total, in French and English notation', () => {
    const totals = fc.integer({ min: 1, max: 99_999_999 });
    const property = fc.property(
      totals,
      fc.constantFrom('fr-FR', 'en-GB', 'de-DE'),
      (total, locale) => {
        const text = (total / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(readFields(`Total  ${text}`).amountMinor.value).toBe(total);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('date', () => {
  testValues('date', [
    ['is not the due date', 'Échéance : 10/05/2026\nDate : 10/04/2026', '2026-04-10'],
    [
      'is not the first registration',
      'Mise en circulation 01/02/2019\n03/04/26 14:05',
      '2026-04-03',
    ],
    ['has the month first in US dollars', '03/04/2026\nTotal $12.00', '2026-03-04'],
    ['follows another date in its cell', 'Échéance 10/05/2026 Date 10/04/2026', '2026-04-10'],
    ['accepts a French month name', 'Le 1er août 2025', '2025-08-01'],
    ['accepts an English month name', 'Date: August 3 , 2024', '2024-08-03'],
    ['is not a telephone number', 'Tél. 04.12.11.20.18', undefined],
    ['is not in the future', 'Date : 10/04/2028', undefined],
    ['is not an impossible day', 'Date : 31/02/2026', undefined],
  ]);

  test('is doubtful when it is printed again with another year', () => {
    expect(isDoubtfulField(readFields('Date 21/03/2016\nClosed 21/03/2018').date)).toBe(true);
  });

  test('is doubtful when nothing tells the order of day and month', () => {
    expect(isDoubtfulField(readFields('Date 03/04/2026').date)).toBe(true);
  });
});

describe('currency', () => {
  testValues('currency', [
    ['follows the sign', 'Total £58.00', 'GBP'],
    ['follows the code', 'Total CHF 58.00', 'CHF'],
    ['follows the tax words without a sign', 'Total TTC 58,00', 'EUR'],
    ['tells Canadian dollars by their tax', 'HST 13%  $1.30\nTotal  $11.30', 'CAD'],
    ['is absent without a clue', 'Total 58.00', undefined],
    ['follows a US address', 'Salem, OR 97301\nTotal 58.00', 'USD'],
    ['does not take any number for a US address', 'Bill no 97301\nTotal 58.00', undefined],
    ['is not an octane rating', 'RON 95  50.00\n98 RON  20.00', undefined],
    ['is the Romanian code beside an amount', 'Total RON 95.00', 'RON'],
  ]);

  test('is doubtful from a lone sign', () => {
    expect(isDoubtfulField(readFields('Promo €9.00\nTotal 58.00').currency)).toBe(true);
  });
});

describe('odometer', () => {
  testValues('odometer', [
    ['is read after its label', 'Kilométrage : 59 100', 59_100],
    ['follows a model number', 'Révision Peugeot 208 Km : 59100', 59_100],
    ['is converted from miles', 'Mileage: 10,000 mi', 16_093.44],
    ['is not the next service', 'Prochaine vidange à 74 100 km', undefined],
    ['is not a service interval', 'Forfait révision 60 000 km', undefined],
  ]);
});

test('an odometer above a million km is doubtful', () => {
  expect(isDoubtfulField(readFields('Km : 1205947').odometer)).toBe(true);
});

describe('quantity', () => {
  testValues('quantity', [
    ['is read before its unit', 'Gazole\n41,75 L x 1,799 €/L\nTotal  75,11', 41.75],
    ['is read after its label', 'SP98\nVolume  20.00\nPrix/L  1.950', 20],
    ['is converted from US gallons', 'PUMP 3\nGALLONS  10.000\nPRICE/GAL  $3.499', 37.854118],
    ['is the energy of a charge', 'Énergie  32,50 kWh\nTarif  0,450 €/kWh', 32.5],
    ['is found by arithmetic alone', 'GAZOLE  41,75  1,799  75,11', 41.75],
    ['is not a chance product in a shop', 'Super glue  2.50\nRice  12.00\nTotal  30.00', undefined],
    ['is not the oil of a service', 'Energie : Diesel\nVidange, huile 4,50 L  54,00', undefined],
  ]);
});

describe('partKeys', () => {
  testValues('partKeys', [
    ['follow the axle', 'Plaquettes AR  60,00\nFront tyres  180.00', ['brake_rear', 'tyre_front']],
    [
      'survive a misread letter',
      'Fiitre dhabitacle  19,00\nKit embrayege  90,00',
      ['clutch', 'cabin_filter'],
    ],
    ['tell brake fluid from brakes', 'Purge liquide de frein  49,00', ['brake_fluid']],
    ['omit what was only checked', 'Contrôle batterie  0,00', undefined],
    ['omit the letterhead', 'Hilltop Tyres & Exhausts\nLeeds\nLabour  40.00', undefined],
  ]);

  test('are doubtful when the axle is not stated', () => {
    expect(isDoubtfulField(readFields('Plaquettes de frein  60,00').partKeys)).toBe(true);
  });
});
