import { createFormatter } from '../../../domain/formatting/createFormatter';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import { RECORD_DEFAULTS } from '../../../domain/records';
import { getFigureChanges, getKindChanges, getLastPriceChanges } from './figureChanges';
import {
  createRecordFormValues,
  parseRecordFields,
  readPartialRecord,
  toRecordValues,
} from './recordForm';
import { getScannedFormValues } from './scannedValues';

const NEW_FILL = { ...RECORD_DEFAULTS, kind: 'fuel', date: '2027-01-10', energyType: 'petrol' };
const IMPERIAL = { ...DEFAULT_PREFERENCES, units: 'mi', volumeUnit: 'ukGal' };

function createContext({ user = DEFAULT_PREFERENCES, locale = 'en-GB', original } = {}) {
  return { user, formatter: createFormatter(locale, user), original };
}

/** Types each `[name, text]` in turn, as the editor's fields do. */
function typeFigures(entries, { record = NEW_FILL, context = createContext() } = {}) {
  return entries.reduce(
    (formValues, [name, text]) => {
      const typedValues = { ...formValues, [name]: text };
      return { ...typedValues, ...getFigureChanges(typedValues, name, context.formatter) };
    },
    createRecordFormValues(record, context),
  );
}

test.each([
  [{ amount: '66.60', quantity: '37' }, { unitPrice: '1.800' }],
  [{ amount: '66,60', unitPrice: '1,800' }, { quantity: '37.00' }],
  [{ unitPrice: '1.8', quantity: '37' }, { amount: '66.60' }],
  [{ amount: '66.60', quantity: '0' }, { unitPrice: '' }],
])('typing %j gives %j', (typed, expected) => {
  expect(typeFigures(Object.entries(typed))).toMatchObject(expected);
});

test('typing over the derived figure derives the one typed longest ago', () => {
  const formValues = typeFigures([
    ['amount', '60'],
    ['quantity', '30'],
    ['unitPrice', '1.5'],
  ]);
  expect(formValues).toMatchObject({ amount: '45.00', quantity: '30' });
});

test('a derived figure has the decimal separator of the locale', () => {
  const context = createContext({ locale: 'fr-FR' });
  expect(
    typeFigures(
      [
        ['amount', '60'],
        ['quantity', '40'],
      ],
      { context },
    ).unitPrice,
  ).toBe('1,500');
});

test('a price per litre from the map is shown per gallon', () => {
  const formValues = createRecordFormValues(
    { ...NEW_FILL, unitPrice: 2 },
    createContext({ user: IMPERIAL }),
  );
  expect(formValues.unitPrice).toBe('9.092');
});

test('saving an unchanged form keeps the stored values that it shows rounded', () => {
  const stored = {
    odometer: 100_000.25,
    quantity: 41.234,
    amountMinor: -7000,
    currency: 'GBP',
    fullTank: false,
  };
  const original = { ...NEW_FILL, ...stored };
  const context = createContext({ user: IMPERIAL, original });
  expect(
    readPartialRecord(createRecordFormValues(original, context), 'vehicle', context),
  ).toMatchObject(stored);
});

test('a refund is stored as a negative amount', () => {
  const context = createContext();
  const formValues = {
    ...createRecordFormValues({ ...NEW_FILL, kind: 'expense' }, context),
    amount: '20',
    isRefund: true,
  };
  expect(readPartialRecord(formValues, 'vehicle', context).amountMinor).toBe(-2000);
});

test('an expense has none of the fuel fields typed before the kind was changed', () => {
  const formValues = {
    ...typeFigures([
      ['amount', '60'],
      ['quantity', '30'],
    ]),
    kind: 'expense',
  };
  const record = readPartialRecord(formValues, 'vehicle', createContext());
  expect(record).toMatchObject({
    quantity: null,
    energyType: null,
    fullTank: null,
    category: 'other',
  });
});

test('a scan keeps the fields that it did not find', () => {
  const context = createContext();
  const formValues = { ...createRecordFormValues(NEW_FILL, context), odometer: '50400' };
  const scan = { file: { id: 'file' }, values: { amountMinor: 6000, quantity: 40 } };
  const changes = getScannedFormValues(scan, formValues, context);
  expect({ ...formValues, ...changes }).toMatchObject({
    odometer: '50400',
    amount: '60.00',
    unitPrice: '1.500',
  });
});

test.each([
  ['fuel', {}, 'quantity'],
  ['fuel', { quantity: '30', odometer: '12x' }, 'odometer'],
  ['fuel', { quantity: '30', amount: 'abc' }, 'amount'],
  ['expense', {}, 'amount'],
  ['odometer', {}, 'odometer'],
  ['maintenance', {}, 'title'],
])('a %s form with %j has an error on %s only', (kind, typed, expectedName) => {
  const context = createContext();
  const results = parseRecordFields(
    { ...createRecordFormValues({ ...NEW_FILL, kind }, context), ...typed },
    context,
  );
  expect(Object.keys(results).filter((name) => results[name].error)).toEqual([expectedName]);
});

describe('returning to the fuel form', () => {
  const { formatter } = createContext();
  const fillValues = typeFigures(Object.entries({ amount: '60', quantity: '30' }));

  test('derives the price from an amount typed in another form', () => {
    const changes = getKindChanges({ ...fillValues, amount: '45' }, 'fuel', formatter);
    expect(changes).toMatchObject({ kind: 'fuel', unitPrice: '1.500' });
  });

  test('keeps typed figures when the derived amount is unchanged', () => {
    const formValues = typeFigures(Object.entries({ unitPrice: '1.799', quantity: '3' }));
    expect(getKindChanges(formValues, 'fuel', formatter)).toEqual({
      kind: 'fuel',
      isRefund: false,
    });
  });

  test('clears the refund', () => {
    expect(getKindChanges({ ...fillValues, isRefund: true }, 'fuel', formatter).isRefund).toBe(
      false,
    );
  });
});

test('the last price derives the amount from the typed quantity', () => {
  const charge = { amountMinor: 1000, currency: 'EUR', quantity: 40 };
  const changes = getLastPriceChanges(
    typeFigures([['quantity', '30']]),
    charge,
    createContext().formatter,
  );
  expect(changes).toMatchObject({ unitPrice: '0.250', amount: '7.50' });
});

test('gallons reopen with the three decimals of the pump', () => {
  const record = { ...NEW_FILL, quantity: 2.934 * 4.54609 };
  expect(createRecordFormValues(record, createContext({ user: IMPERIAL })).quantity).toBe('2.934');
});

test('a mileage reading leaves out the title and vendor that its form lacks', () => {
  const formValues = createRecordFormValues({ ...NEW_FILL, kind: 'odometer' }, createContext());
  const fieldNames = Object.keys(toRecordValues(formValues, 'vehicle'));
  expect(fieldNames.filter((name) => ['title', 'vendor'].includes(name))).toEqual([]);
});
