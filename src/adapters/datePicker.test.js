import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePickerAdapter } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECT_DATE = {
  android: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
  ios(date) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    fireEvent.press(screen.getByText('Done'));
  },
};

test('the date chosen in the system picker is confirmed once', () => {
  const { Picker } = createDatePickerAdapter();
  const onConfirm = jest.fn();
  const date = new Date(2027, 0, 5);
  render(<Picker title="Date" mode="date" value={new Date(2027, 0, 10)} onConfirm={onConfirm} />);
  SELECT_DATE[Platform.OS](date);
  expect(onConfirm.mock.calls).toEqual([[date]]);
});

// Android's dialog reports the date that it shows.
if (Platform.OS === 'ios') {
  test.each([
    ['minimumDate', new Date(2027, 1, 1)],
    ['maximumDate', new Date(2026, 11, 1)],
  ])('an untouched picker whose value is beyond %s confirms that limit', (limitName, limit) => {
    const { Picker } = createDatePickerAdapter();
    const onConfirm = jest.fn();
    const props = { mode: 'date', value: new Date(2027, 0, 10), [limitName]: limit };
    render(<Picker title="Date" onConfirm={onConfirm} {...props} />);
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm).toHaveBeenCalledWith(limit);
  });
}
