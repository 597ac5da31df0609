import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

test('the Map says that the phone is offline', async () => {
  await renderApp();
  // The closed drawer's items are rendered, but hidden.
  fireEvent.press(screen.getByText('Map', { includeHiddenElements: true }));
  const message = await screen.findByText(/^The map needs a connection/, {}, { timeout: 10_000 });
  expect(message).toBeOnTheScreen();
});
