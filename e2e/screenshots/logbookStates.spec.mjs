import { addDays, toLocalDate } from '../../domain/dates.js';
import { FREE_RECORD_LIMIT } from '../../domain/plans.js';
import { createVehicle, test } from '../support/fixtures.mjs';

const today = toLocalDate(Date.now());
const LONG_TITLE = 'Gearbox overhaul with a new clutch, flywheel and both drive shafts';
const TOLL = { kind: 'expense', date: today, category: 'tolls', amountMinor: 460, currency: 'EUR' };

const buildCharge = (daysAgo, odometer, amountMinor, vendor) => ({
  kind: 'fuel',
  date: addDays(today, -daysAgo),
  energyType: 'electricity',
  quantity: 50,
  fullTank: true,
  currency: 'EUR',
  odometer,
  amountMinor,
  vendor,
});

test('Shortcuts and questions of the record editor', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true });
  const { id } = await createVehicle(api, {
    make: 'Kia',
    model: 'EV6',
    fuelType: 'electric',
    odometer: 10_000,
    initialOdometerAt: `${addDays(today, -30)}T12:00:00.000Z`,
  });
  await api.createRecords(id, [
    buildCharge(14, 10_100, 1250, 'Home'),
    buildCharge(7, 10_400, 3450, 'Motorway charger'),
    TOLL,
    TOLL,
  ]);
  const phone = await openPhone(api);
  await phone.press('Charge, Kia EV6');
  await phone.press(/^€0.250/);
  await phone.fill({ Quantity: '52.40', Odometer: '10700' });
  await phone.capture('editor-charge');
  await phone.fill({ Odometer: '107000' });
  await phone.press('Save');
  await phone.capture('editor-odometer-question');
  await phone.press('Go back');
  await phone.fill({ Odometer: '' });
  await phone.press('Expense', 'radio');
  await phone.press(/^€4.60/);
  await phone.capture('editor-repeated-expense');
  await phone.press('Save');
  await phone.capture('editor-duplicate-question');
});

test('Large amounts and long notes', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true, preferences: { currency: 'IDR' } });
  const { id } = await createVehicle(api, { odometer: 1_234_000 });
  const common = { date: today, currency: 'IDR' };
  await api.createRecords(id, [
    { ...common, kind: 'fuel', amountMinor: 125_000_000, quantity: 112.55, energyType: 'petrol' },
    {
      ...common,
      kind: 'maintenance',
      odometer: 1_234_567,
      amountMinor: 12_450_000_000,
      title: LONG_TITLE,
      vendor: 'The Northern Commercial Vehicle Transmission Centre',
      partIds: ['clutch', 'engine_oil', 'brake_front', 'brake_rear', 'suspension'],
      notes: `${LONG_TITLE}. `.repeat(6),
    },
  ]);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio');
  await phone.capture('large-overview');
  await phone.press('Stats', 'tab');
  await phone.capture('large-statistics');
  await phone.press('History', 'tab');
  await phone.capture('large-history');
  await phone.press(/^Gearbox/);
  await phone.capture('large-record');
  await phone.scroll();
  await phone.capture('large-record-end');
  await phone.press('Back');
  await phone.press(/^Partial fill/);
  await phone.press('Edit record');
  await phone.capture('large-fuel-editor');
});

test('A lapsed subscription', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true });
  const { id } = await createVehicle(api);
  await createVehicle(api, { type: 'motorcycle', make: 'Yamaha', model: 'MT-07' });
  await api.createRecords(id, Array(FREE_RECORD_LIMIT).fill({ ...TOLL, date: addDays(today, -1) }));
  await api.createRecords(id, [{ ...TOLL, category: 'parking' }]);
  await api.post('/recurring-expenses', {
    vehicleId: id,
    category: 'insurance',
    amountMinor: 4800,
    currency: 'EUR',
    startDate: today,
    intervalMonths: 1,
  });
  const phone = await openPhone(await server.signIn({ premium: false }));
  await phone.capture('lapsed-garage');
  await phone.openVehicle('Yamaha');
  await phone.capture('lapsed-overview');
  await phone.press('Back');
  await phone.openVehicle('Renault Clio', 'History');
  await phone.press(/^Parking/);
  await phone.capture('lapsed-record');
  await phone.press('Back');
  await phone.press('Vehicle menu');
  await phone.press('Recurring expenses');
  await phone.capture('lapsed-recurring');
});

test('A viewer', async ({ server, openPhone }) => {
  const owner = await server.signIn();
  const { id } = await createVehicle(owner, { plate: 'GH-482-KT' });
  await owner.createRecords(id, [TOLL]);
  await owner.post(`/vehicles/${id}/share`, { invitedEmail: 'viewer@example.com', role: 'viewer' });
  const phone = await openPhone(await server.signIn({ email: 'viewer@example.com' }));
  await phone.capture('viewer-garage');
  await phone.openVehicle('Renault Clio', 'Reminders');
  await phone.capture('viewer-reminders');
  await phone.press('Documents', 'tab');
  await phone.capture('viewer-documents');
  await phone.press('History', 'tab');
  await phone.press(/^Tolls/);
  await phone.capture('viewer-record');
});

test('A slow, then failing database', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio');
  await phone.press('Vehicle menu');
  await phone.press('Edit vehicle');
  await phone.capture('vehicle-editor');
  await phone.press('Close');

  await phone.page.evaluate(async () => {
    const { database } = await globalThis.kilomark.getAccount();
    database.write(() => new Promise((resolve) => (globalThis.releaseDatabase = resolve)));
  });
  await phone.press('History', 'tab');
  await phone.capture('history-loading', { isLoading: true });

  await phone.page.evaluate(async () => {
    globalThis.releaseDatabase();
    (await globalThis.kilomark.getAccount()).db.select = () => {
      throw new Error('disk I/O error');
    };
  });
  await phone.press('Overview', 'tab');
  await phone.capture('overview-error');
});
