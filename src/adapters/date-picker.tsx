import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/types/adapters';

const IOS_DISPLAY = { date: 'inline', time: 'spinner' } as const;

export function DatePicker({ onChange, onClose, ...pickerProps }: DatePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      {...pickerProps}
      display={isDialog ? 'default' : IOS_DISPLAY[pickerProps.mode]}
      onValueChange={(_event, value) => {
        // The dialog reopens when it renders again, so it is closed before the value changes.
        if (isDialog) onClose();
        onChange(value);
      }}
      onDismiss={onClose}
    />
  );
}
