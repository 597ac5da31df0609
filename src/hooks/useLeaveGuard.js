import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { askConfirmation } from '../feedback/confirmation';
import { useLeaveScreen } from './useLeaveScreen';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before a screen with edits is left. Returns `leaveScreen()`, to call once they are saved. */
export function useLeaveGuard(hasEdits) {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const isSavedRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    // A save that ends while the question is open has already removed the screen.
    const shouldLeave =
      isSavedRef.current || ((await askConfirmation(DISCARD_QUESTION)) && !isSavedRef.current);
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function leaveSavedScreen() {
    isSavedRef.current = true;
    leaveScreen();
  };
}
