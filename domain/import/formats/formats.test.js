import {
  DRIVVO_PHONE_EXPORT,
  DRIVVO_WEB_EXPORT,
  FUELIO_EXPORT,
  FUELLY_EXPORT,
  inspectContent,
  joinRows,
  LUBELOGGER_FUEL_EXPORT,
  SPRITMONITOR_EXPORT,
} from '../../../dev/testing/importFixtures';
import { convertEconomy } from '../../units.js';

const listRecords = async (text) => (await inspectContent(text)).records;
const findRecord = async (text, date) => (await listRecords(text)).find((r) => r.date === date);
const listRejections = async (text) =>
  (await inspectContent(text)).rejectedRows.map(({ rowNumber, code }) => [rowNumber, code]);

test.each([
  ['fuelio', FUELIO_EXPORT],
  ['drivvo', DRIVVO_PHONE_EXPORT],
  ['drivvo', DRIVVO_WEB_EXPORT],
  ['fuelly', FUELLY_EXPORT],
  ['spritmonitor', SPRITMONITOR_EXPORT],
  ['lubelogger', LUBELOGGER_FUEL_EXPORT],
])('recognises an export of %s', async (format, text) => {
  expect((await inspectContent(text)).format).toBe(format);
});

describe('Fuelio', () => {
  test('reads Price as the total', async () => {
    expect(await findRecord(FUELIO_EXPORT, '2025-03-08')).toMatchObject({
      odometer: 20300,
      quantity: 12,
      amountMinor: 1680,
      energyType: 'cng',
      vendor: 'Northgate',
      notes: 'Two\nlines',
    });
  });

  test('gives the second tank its own fuel and unit', async () => {
    const text = FUELIO_EXPORT.replace('"35.0","0","0"', '"35.0","2","0"');
    expect(await findRecord(text, '2025-03-12')).toMatchObject({
      energyType: 'petrol',
      quantity: 90.9218,
    });
  });

  test('reads a fill with an estimated level as partial', async () => {
    expect((await findRecord(FUELIO_EXPORT, '2025-03-12')).fullTank).toBe(false);
  });

  test('converts miles in fills and costs', async () => {
    const records = await listRecords(FUELIO_EXPORT.replace('Odo (km)', 'Odo (mi)'));
    expect(records.slice(0, 3).map((r) => r.odometer)).toEqual([32186.88, 32669.683, 32830.618]);
  });

  test('classifies costs by built-in id or by name', async () => {
    const costs = (await listRecords(FUELIO_EXPORT)).filter(({ kind }) => kind !== 'fuel');
    expect(costs.map((r) => r.category ?? r.kind)).toEqual(['maintenance', 'insurance', 'tolls']);
  });

  test('leaves out reminders, templates and income', async () => {
    expect(await listRejections(FUELIO_EXPORT)).toEqual([
      [20, 'reminderOnly'],
      [21, 'template'],
      [22, 'income'],
    ]);
  });

  test('reads the costs saved alone', async () => {
    const costs = FUELIO_EXPORT.slice(FUELIO_EXPORT.indexOf('"CostTitle"'));
    const { records } = await inspectContent(costs);
    expect(records.map(({ amountMinor }) => amountMinor)).toEqual([8990, 42_000, 1230]);
  });

  test('keeps the excluded distance in the notes', async () => {
    const { notes } = await findRecord(FUELIO_EXPORT, '2025-03-20');
    expect(notes).toBe('Distance on the other fuel: 25');
  });
});

describe('Drivvo', () => {
  test('reads translated columns by index and rounds the total', async () => {
    expect(await findRecord(DRIVVO_PHONE_EXPORT, '2024-02-10')).toMatchObject({
      energyType: 'diesel',
      quantity: 30,
      amountMinor: 18000,
      fullTank: true,
      vendor: 'Posto Sul',
      notes: 'Viagem',
    });
  });

  test('makes a record of the second fuel', async () => {
    expect(await listRecords(DRIVVO_PHONE_EXPORT)).toContainEqual(
      expect.objectContaining({ energyType: 'lpg', quantity: 10, fullTank: false }),
    );
  });

  test('reads an odometer of 0 as unknown', async () => {
    expect(await findRecord(DRIVVO_PHONE_EXPORT, '2024-02-03')).toMatchObject({
      odometer: null,
      category: 'parking',
      notes: 'Duas horas',
    });
  });

  test('keeps two service items of equal cost', async () => {
    const services = (await listRecords(DRIVVO_PHONE_EXPORT)).filter(
      (r) => r.kind === 'maintenance',
    );
    expect(services.map(({ title }) => title)).toEqual(['Filtro de ar', 'Palhetas']);
  });

  test('lists the rows of a section that it does not import', async () => {
    expect(await listRejections(DRIVVO_PHONE_EXPORT)).toEqual([[17, 'unsupportedSection']]);
  });

  test('decodes the escapes of the web export', async () => {
    const [record] = await listRecords(DRIVVO_WEB_EXPORT);
    expect(record).toMatchObject({ vehicleName: 'Van', vendor: 'Žalec', notes: 'Café at 50%' });
  });

  test('reads a web export whose station header is in an unknown language', async () => {
    const text = DRIVVO_WEB_EXPORT.replace('Gas station', 'Huoltoasema');
    expect(await listRecords(text)).toHaveLength(2);
  });

  test('asks for the volume unit when the web export says gallons beside kilometres', async () => {
    expect((await inspectContent(DRIVVO_WEB_EXPORT)).assumptions.volumeUnit).toBe('l');
  });
});

describe('Fuelly', () => {
  test('multiplies the unit price by the quantity', async () => {
    expect((await findRecord(FUELLY_EXPORT, '2023-04-08')).amountMinor).toBe(3459);
  });

  test('reproduces the mpg column across partial, repeated and missed fills', async () => {
    const mpgValues = (await listRecords(FUELLY_EXPORT)).map(({ economy }) =>
      economy ? convertEconomy(economy, 'petrol', 'mpgUs').toFixed(2) : null,
    );
    expect(mpgValues).toEqual([null, '30.00', null, '25.00', null]);
  });

  test('a name typed in another case is the same vehicle', async () => {
    const records = await listRecords(FUELLY_EXPORT.replace('"wagon"', '"WAGON"'));
    expect(new Set(records.map(({ vehicleName }) => vehicleName)).size).toBe(1);
  });

  test('marks a double submission', async () => {
    expect(await listRejections(FUELLY_EXPORT)).toEqual([[4, 'duplicateInFile']]);
  });

  test('reads price as the total in the services file', async () => {
    const text = joinRows(
      'car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes',
      '"wagon","Subaru Outback",30100,64.5,2023-04-03,2023-04-03 10:00:00,"","service","Engine Oil",""',
      '"wagon","Subaru Outback",0,8,2023-04-04,2023-04-04 10:00:00,"","expense","Car Wash",""',
    );
    expect(await listRecords(text)).toMatchObject([
      { kind: 'maintenance', title: 'Engine Oil', amountMinor: 6450 },
      { kind: 'expense', category: 'wash', amountMinor: 800 },
    ]);
  });
});

describe('Spritmonitor', () => {
  test('marks a fill as missed when the odometer outruns the trip', async () => {
    const { records, averageEconomy } = await inspectContent(SPRITMONITOR_EXPORT);
    expect(records.filter((r) => r.missedFill).map((r) => r.date)).toEqual(['2025-09-20']);
    expect(averageEconomy).toEqual({ diesel: 6 });
  });

  test('keeps the currency of each row and backslash-escaped quotes', async () => {
    expect(await findRecord(SPRITMONITOR_EXPORT, '2025-08-03')).toMatchObject({
      currency: 'CHF',
      notes: 'Felgen 17"; neu "matt"',
    });
  });

  test('reads codes that a spreadsheet has formatted', async () => {
    const formatted = SPRITMONITOR_EXPORT.replaceAll(';1;1;14;2;1;', ';1E+00;1;14;2;1,00;');
    expect(await inspectContent(formatted)).toEqual(await inspectContent(SPRITMONITOR_EXPORT));
  });

  test('imports AdBlue as an expense', async () => {
    expect(await findRecord(SPRITMONITOR_EXPORT, '2025-08-04')).toMatchObject({
      kind: 'expense',
      title: 'AdBlue',
      quantity: null,
    });
  });

  test('reads cost types by id or name, and refunds', async () => {
    const text = joinRows(
      'Date;Odometer;Cost type;Total price;Currency;Note;Repetition',
      '01.02.2025;100;3;400,00;"EUR";"";0',
      '02.02.2025;;Versicherung;-35,20;"EUR";"";0',
    );
    expect(await listRecords(text)).toMatchObject([
      { kind: 'maintenance', title: 'Tyres' },
      { category: 'insurance', amountMinor: -3520 },
    ]);
  });
});

describe('LubeLogger', () => {
  test('keeps tags and extra fields in the notes', async () => {
    const { notes } = await findRecord(LUBELOGGER_FUEL_EXPORT, '2025-05-30');
    expect(notes).toBe('Ring road\nTags: work\nPump: 4');
  });

  test.each([
    [
      ['Date,Description,Cost,Notes,Odometer,Tags', '1/20/2025,Clutch,"$1,234.56",,900,'],
      { kind: 'maintenance', amountMinor: 123456, currency: 'USD' },
    ],
    [
      ['Date,Description,Cost,Notes,Tags', '20.01.2025,Yearly,"1.200,00 €",,'],
      { category: 'tax', amountMinor: 120000, currency: 'EUR' },
    ],
    [
      ['Date,InitialOdometer,Odometer,Notes,Tags', '2025-01-20,800,900,,'],
      { kind: 'odometer', odometer: 900 },
    ],
  ])('reads the file %j', async (lines, expectedRecord) => {
    expect(await listRecords(joinRows(...lines))).toMatchObject([expectedRecord]);
  });
});
