import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/adapters/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickedDate = new Date(2027, 2, 14);

function pickDate() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker mode="date" value={new Date()} accessibilityLabel="Date" {...callbacks} />);
  if (Platform.OS === 'android') {
    const [[{ onValueChange }]] = (DateTimePickerAndroid.open as jest.Mock).mock.calls;
    onValueChange({}, pickedDate);
  } else {
    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, pickedDate);
  }
  return callbacks;
}

test('reports the picked date', () => {
  expect(pickDate().onChange).toHaveBeenCalledWith(pickedDate);
});

test('closes after a pick only where it is a dialog', () => {
  expect(pickDate().onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
