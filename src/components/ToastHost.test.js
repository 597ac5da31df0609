import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { showToast } from '../feedback/toast';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

test('a toast is raised by the height of the keyboard', () => {
  useKeyboardState.mockImplementation((selectValue) => selectValue({ height: 300 }));
  render(<ToastHost />);
  act(() => showToast('Saving failed.', { isError: true }));
  expect(screen.UNSAFE_getByProps({ role: 'alert' }).props.style).toContainEqual({
    marginBottom: 300,
  });
});

test('a toast is announced to a screen reader', () => {
  showToast('Record saved.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Record saved.');
});
