import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { FONT_FAMILY, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { DatePickerProps } from '@/types/adapters';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const inputFormat = INPUT_FORMATS[mode];

  function changeValue(text: string): void {
    const time = format(value, INPUT_FORMATS.time);
    const day = format(value, INPUT_FORMATS.date);
    const dateTime = mode === 'date' ? `${text} ${time}` : `${day} ${text}`;
    const nextValue = parse(dateTime, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, value);
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, inputFormat)}
      min={mode === 'date' && minimumDate ? format(minimumDate, inputFormat) : undefined}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        colorScheme: scheme,
        fontFamily: FONT_FAMILY.regular,
        minHeight: MIN_TOUCH_TARGET,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS.control,
      }}
    />
  );
}
