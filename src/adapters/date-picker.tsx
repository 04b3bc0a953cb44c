import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/types/adapters';

const IOS_DISPLAY = { date: 'inline', time: 'spinner' } as const;

function InlinePicker({ onChange, onClose: _onClose, ...props }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display={IOS_DISPLAY[props.mode]}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** The library's component would reset the open dialog's selection on every render. */
function DialogPicker({ mode, value, minimumDate, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange(_event, pickedValue) {
        onClose();
        onChange(pickedValue);
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const DatePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
