import { fireEvent, screen } from '@testing-library/react-native';

import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { recordTrip, startAutoTrips } from '../../../dev/testing/tripFixtures';

const TIMEOUT = { timeout: 10_000 };

test('a pending trip is confirmed from its card, as a business trip', async () => {
  await renderApp({
    async prepare(device) {
      await addVehicle(device.account);
      await recordTrip(await startAutoTrips(device));
    },
  });
  fireEvent.press(await screen.findByText('1 trip to confirm', {}, TIMEOUT));

  fireEvent.press(await screen.findByRole('radio', { name: 'Business' }, TIMEOUT));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Confirm with Renault Clio' }, TIMEOUT),
  );

  await screen.findByText('Month', {}, TIMEOUT);
  const confirmedRow = screen.getByRole('button', { name: /^12\.0\skm$/ });
  expect(confirmedRow).toHaveTextContent(/ClioBusiness$/);
});
