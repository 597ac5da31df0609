import { inspectContent, joinRows } from '../../../dev/testing/importFixtures';

const inspectRows = (...lines) => inspectContent(joinRows(...lines));
const listValues = async (field, ...lines) =>
  (await inspectRows(...lines)).records.map((record) => record[field]);

const HEADER = 'Date,Odometer,Litres,Cost';

describe('conventions', () => {
  test('one unambiguous date decides the order of the others', async () => {
    const dates = await listValues('date', HEADER, '5/8/2025,100,30,50', '5/30/2025,600,30,50');
    expect(dates).toEqual(['2025-05-08', '2025-05-30']);
  });

  test('an open date order is asked, suggesting the one in which the odometer rises', async () => {
    const { assumptions } = await inspectRows(HEADER, '1/9/2025,100,30,50', '2/3/2025,600,30,50');
    expect(assumptions.dateOrder).toBe('mdy');
  });

  test('dotted dates are day first without a question', async () => {
    const { assumptions, records } = await inspectRows(HEADER, '05.08.2025,100,30,50');
    expect([assumptions.dateOrder, records[0].date]).toEqual([undefined, '2025-08-05']);
  });

  test('of volumes 9.876, 12,5 and abc, two import and one is reported', async () => {
    const { records, rejectedRows } = await inspectRows(
      HEADER,
      '2025-01-01,100,9.876,20',
      '2025-01-02,200,"12,5",20',
      '2025-01-03,300,abc,20',
    );
    expect(records.map(({ quantity }) => quantity)).toEqual([9.876, 12.5]);
    expect(rejectedRows).toEqual([
      { rowNumber: 4, code: 'notNumber', reason: 'The quantity “abc” isn’t a number.' },
    ]);
  });

  test('a decimal comma elsewhere makes 1.250 a thousands group', async () => {
    const lines = ['Date;Compteur;Montant', '2025-01-01;50.000;1.250', '2025-01-02;50.100;12,50'];
    expect(await listValues('amountMinor', ...lines)).toEqual([125000, 1250]);
  });

  test('the separator is asked when nothing in the file decides it', async () => {
    const { assumptions, records } = await inspectRows(HEADER, '2025-01-01,"50,000",30,50');
    expect([assumptions.decimalSeparator, records[0].odometer]).toEqual(['.', 50000]);
  });

  test('units and a currency in the header or the cells are not asked', async () => {
    const { assumptions, records } = await inspectRows(
      'Date,Odometer (mi),Volume,Cost (£)',
      '2025-01-01,100,40 L,58.00',
    );
    expect(assumptions).toEqual({});
    expect(records).toMatchObject([{ odometer: 160.934, quantity: 40, currency: 'GBP' }]);
  });
});

describe('columns', () => {
  test('a price that does not grow with the quantity is a unit price', async () => {
    const lines = ['Date,Gallons,Price', '2025-01-01,10,3.50', '2025-01-09,6,3.40'];
    expect(await listValues('amountMinor', ...lines)).toEqual([3500, 2040]);
  });

  test('a price that grows with the quantity is the total', async () => {
    const lines = ['Date,Gallons,Price', '2025-01-01,10,35.00', '2025-01-09,6,20.40'];
    expect(await listValues('amountMinor', ...lines)).toEqual([3500, 2040]);
  });

  test('the total and the unit price give the quantity', async () => {
    const lines = ['Date,Type,Total,Price per litre', '2025-01-01,Fuel,60.00,1.50'];
    expect(await listValues('quantity', ...lines)).toEqual([40]);
  });

  test('an economy column is not taken for the quantity', async () => {
    expect(await listValues('quantity', 'Date,L/100 km,L', '2025-01-01,6.5,40')).toEqual([40]);
  });

  test('where full tanks are ticked, a blank is a partial fill', async () => {
    const lines = ['Date,Litres,Plein', '2025-01-01,40,x', '2025-01-09,10,'];
    expect(await listValues('fullTank', ...lines)).toEqual([true, false]);
  });

  test('each row of a mixed sheet gets its own kind', async () => {
    const { records } = await inspectRows(
      'Date,Catégorie,Kilométrage,Litres,Montant',
      '2025-01-01,Carburant,100,40,70',
      '2025-01-02,Vidange,200,5,90',
      '2025-01-03,Péage,,,8',
      '2025-01-04,,300,,',
    );
    const kinds = records.map(({ kind, category }) => category ?? kind);
    expect(kinds).toEqual(['fuel', 'maintenance', 'tolls', 'odometer']);
  });

  test('reads the layout of the Fuelly phone app', async () => {
    const { records } = await inspectRows(
      'Type,MPG,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Notes,Services',
      'Gas,0,2025-01-01,9:05 AM,Wagon,"12,000",Reset,$3.459,10.000,$34.59,,',
      'Service,,2025-01-02,9:05 AM,Wagon,"12,010",,,,$64.00,,Engine Oil',
    );
    expect(records).toMatchObject([
      { odometer: 12_000, quantity: 37.854118, amountMinor: 3459, missedFill: true },
      { kind: 'maintenance', title: 'Engine Oil', amountMinor: 6400 },
    ]);
  });

  test('a sheet without a date column is refused', async () => {
    await expect(inspectRows('Name,Cost', 'Wash,8')).rejects.toMatchObject({
      code: 'missingColumns',
    });
  });
});

describe('rejected rows', () => {
  test.each([
    ['2025-02-30,100,30,50', 'notDate'],
    [',100,30,50', 'missingValue'],
    ['2025-01-01,-5,30,50', 'outOfRange'],
    ['2025-01-01,100,-30,50', 'outOfRange'],
    ['2025-01-01,12k,30,50', 'notNumber'],
    ['2025-01-01,100,30,5,50', 'misalignedCells'],
    ['2025-01-01,,,', 'noValues'],
  ])('%s is rejected as %s', async (line, code) => {
    expect((await inspectRows(HEADER, line)).rejectedRows).toMatchObject([{ rowNumber: 2, code }]);
  });

  test('an unquoted decimal comma is noticed when the last column is blank', async () => {
    const { rejectedRows } = await inspectRows(`${HEADER},Notes`, '2025-01-01,100,12,5,20,');
    expect(rejectedRows).toMatchObject([{ code: 'misalignedCells' }]);
  });

  test('the fill after a rejected one is marked as missed', async () => {
    const lines = ['2025-01-21,1100,30,50', '2025-01-11,600,abc,50', '2025-01-01,100,30,50'];
    expect(await listValues('missedFill', HEADER, ...lines)).toEqual([false, true]);
  });

  test('a rejected fill marks the next fill of its own fuel', async () => {
    const lines = [
      '2025-01-01,100,30,50,LPG',
      '2025-01-11,600,abc,50,LPG',
      '2025-01-12,650,10,20,Petrol',
      '2025-01-21,1100,30,50,LPG',
    ];
    expect(await listValues('missedFill', `${HEADER},Fuel`, ...lines)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('a subtotal between fills marks none as missed', async () => {
    const lines = ['2025-01-01,100,30,50', 'January,,30,50', '2025-02-01,600,30,50'];
    expect(await listValues('missedFill', HEADER, ...lines)).toEqual([false, false]);
  });
});
