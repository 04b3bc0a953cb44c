import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/adapters/date-picker';

jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);

const pickedDate = new Date(2027, 2, 14);

function pickDate() {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DatePicker mode="date" value={new Date()} accessibilityLabel="Date" {...callbacks} />);
  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, pickedDate);
  return callbacks;
}

test('reports the picked date', () => {
  expect(pickDate().onChange).toHaveBeenCalledWith(pickedDate);
});

test('closes after a pick only where it is a dialog', () => {
  expect(pickDate().onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
