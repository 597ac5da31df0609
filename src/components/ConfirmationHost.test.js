import {
  act,
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { askConfirmation, useConfirmationStore } from '../feedback/confirmation';
import { ConfirmationHost } from './ConfirmationHost';

async function askTwoQuestions() {
  await askConfirmation({ title: 'First question', confirmLabel: 'Continue' });
  await askConfirmation({ title: 'Second question', confirmLabel: 'Save' });
}

test('the modal stays open between consecutive questions, and closes after the last', async () => {
  const titles = [];
  const unsubscribe = useConfirmationStore.subscribe(({ request }) => titles.push(request?.title));
  render(<ConfirmationHost />);
  act(() => {
    askTwoQuestions();
  });

  fireEvent.press(screen.getByText('Continue'));
  fireEvent.press(await screen.findByText('Save'));
  await waitForElementToBeRemoved(() => screen.queryByText('Second question'));

  unsubscribe();
  expect(titles).toEqual(['First question', 'Second question', undefined]);
});
