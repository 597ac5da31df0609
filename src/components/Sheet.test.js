import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet, SheetHost } from './Sheet';

const createScreen = (isOpen) => (
  <SheetHost>
    <Text>Garage</Text>
    <Sheet isOpen={isOpen} onClose={jest.fn()} />
  </SheetHost>
);

test('an open sheet hides the screen from screen readers', () => {
  render(createScreen(true));
  expect(screen.queryByText('Garage')).toBeNull();
});

test('closing the sheet shows the screen to screen readers again', () => {
  render(createScreen(true));
  screen.rerender(createScreen(false));
  expect(screen.getByText('Garage')).toBeOnTheScreen();
});
