import fc from 'fast-check';
import Papa from 'papaparse';

import { unescapeFormula } from '../../../domain/formulaEscape.js';
import { writeCsv } from './csv';

const writeCell = (value) => writeCsv([[value]]).slice(1, -2);

test('starts with a byte order mark and ends each row with CRLF', () => {
  expect(
    writeCsv([
      ['a', 'b'],
      [1, null],
    ]),
  ).toBe('\ufeffa,b\r\n1,\r\n');
});

test.each(['=1+1', '+33 1', '-5', '@SUM(A1)', '\tx', ' =1', '=1\n2'])(
  'keeps %j as text',
  (text) => {
    expect(writeCell(text)).toBe(`"'${text}"`);
  },
);

test('keeps a negative number as a number', () => {
  expect(writeCell(-12.5)).toBe('-12.5');
});

test('any text reads back unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'"=+-@\t\r\n ,;aé`) });
  fc.assert(
    fc.property(text, (value) => {
      const { data } = Papa.parse(writeCsv([['x', value]]), { delimiter: ',', newline: '\r\n' });
      expect(unescapeFormula(data[0][1])).toBe(value);
    }),
  );
});
