import { createVehicle, expect, test } from '../support/fixtures.mjs';

const createExpense = (date, amountMinor) => ({
  kind: 'expense',
  category: 'tolls',
  date,
  amountMinor,
  currency: 'EUR',
});

test('a custom period shows its total, and each month its value on tap or slide', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: true });
  const vehicle = await createVehicle(api);
  await api.createRecords(vehicle.id, [
    createExpense('2024-01-10', 1000),
    createExpense('2024-03-10', 2550),
    createExpense('2024-04-01', 9900),
  ]);
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio', 'Stats');
  await phone.press('Custom');
  await phone.pickDate('From', '2024-01-01');
  await phone.pickDate('To', '2024-03-31');
  await phone.expectText('€35.50');

  const marchColumn = phone.getButton('March 2024: €25.50');
  const { x, y, width, height } = await marchColumn.boundingBox();
  await phone.getButton('January 2024: €10.00').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await phone.page.mouse.up();
  await expect(marchColumn).toHaveAttribute('aria-selected', 'true');

  await phone.press('February 2024: No costs');
  await phone.expectText('No costs');
});
