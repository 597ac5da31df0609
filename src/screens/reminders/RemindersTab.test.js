import { fireEvent, screen } from '@testing-library/react-native';

import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { saveReminder } from '../../services/reminders/reminders';

test('a viewer reads a reminder and is offered no control that changes it', async () => {
  await renderApp({
    async prepare({ account }) {
      const vehicle = await addVehicle(account, { role: 'viewer' });
      await saveReminder(account, vehicle, {
        values: { title: 'Oil change', dueOdometer: 50_900 },
      });
    },
  });
  fireEvent.press(await screen.findByText(/^Oil change in 900/));
  fireEvent.press(await screen.findByRole('tab', { name: 'Reminders' }));
  await screen.findByText('Due soon');
  expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();

  fireEvent.press(screen.getByText('Oil change'));
  await screen.findByText('Repeats');
  expect(screen.queryByRole('button', { name: /Mark done|Edit reminder|Delete/ })).toBeNull();
});
