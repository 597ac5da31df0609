import { createFormatter } from '../../../domain/formatting/createFormatter';
import { DEFAULT_PREFERENCES } from '../../../domain/preferences';
import { useConfirmationStore } from '../../feedback/confirmation';
import { confirmWarnings } from './warningQuestions';

const FILL = { energyType: 'petrol', missedFill: false };
const WARNING = {
  type: 'probableMissedFill',
  interval: { economy: 3, energyType: 'petrol' },
  usualEconomy: 6,
};

test.each([
  ['Yes', [true], { ...FILL, missedFill: true }],
  ['No, then Save anyway', [false, true], FILL],
  ['No, then Go back', [false, false], null],
])('a probable missed fill answered with %s', async (_, answers, expectedValues) => {
  const unsubscribe = useConfirmationStore.subscribe(({ request }) =>
    request?.answer(answers.shift()),
  );
  const values = await confirmWarnings(
    [WARNING],
    FILL,
    createFormatter('en-GB', DEFAULT_PREFERENCES),
  );
  unsubscribe();
  expect(values).toEqual(expectedValues);
});
