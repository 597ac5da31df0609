import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

test('the Map says that the phone is offline', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Open menu' }));
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Map' }));
  expect(await screen.findByText(/^The map needs a connection/)).toBeOnTheScreen();
});
