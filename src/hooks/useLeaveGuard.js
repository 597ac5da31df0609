import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { askConfirmation } from '../feedback/confirmation';

/** Asks before a screen with edits is left. Call the returned function once they are saved. */
export function useLeaveGuard(hasEdits) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await askConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
