import { fireEvent, screen } from '@testing-library/react-native';

import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

async function openFuelEditor() {
  await renderApp({ prepare: ({ account }) => addVehicle(account) });
  fireEvent.press(screen.getByLabelText('Fuel, Renault Clio'));
  await screen.findByLabelText('Odometer');
}

test('a fill-up is one tap, three numbers and Save', async () => {
  await openFuelEditor();
  fireEvent.changeText(screen.getByLabelText('Odometer'), '50400');
  fireEvent.changeText(screen.getByLabelText('Total'), '60');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '35');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('50,400 km')).toBeOnTheScreen();
});

test('closing the editor with edits asks first', async () => {
  await openFuelEditor();
  fireEvent.changeText(screen.getByLabelText('Total'), '60');
  fireEvent.press(screen.getByLabelText('Close'));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
