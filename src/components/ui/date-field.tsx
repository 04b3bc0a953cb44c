import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/services-context';
import { createThemedStyles } from '@/context/theme-context';

type PickerMode = 'date' | 'time';

const PICKER_MODES = { date: ['date'], time: ['time'], datetime: ['date', 'time'] } as const;

function formatPart(value: Date, mode: PickerMode): string {
  return mode === 'date'
    ? format(value, 'EEE d MMM yyyy')
    : value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

interface DateFieldProps extends FieldProps {
  mode: keyof typeof PICKER_MODES;
  /** Shown and picked in the device's time zone. */
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a clear button, for an optional date. */
  onClear?: () => void;
  minimumDate?: Date;
}

export function DateField({
  mode,
  value,
  onChange,
  onClear,
  minimumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useAdapters();
  const styles = useStyles();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);

  function getPartLabel(partMode: PickerMode): string {
    return mode === 'datetime' ? `${fieldProps.label} ${partMode}` : fieldProps.label;
  }

  function togglePicker(partMode: PickerMode): void {
    Keyboard.dismiss();
    // An inline picker reports no change for the date that it opens on.
    if (!value) onChange(minimumDate ?? new Date());
    setOpenMode(partMode === openMode ? null : partMode);
  }

  return (
    <Field {...fieldProps}>
      <View style={styles.parts}>
        {PICKER_MODES[mode].map((partMode) => {
          const text = value ? formatPart(value, partMode) : `Choose a ${partMode}`;
          return (
            <Touchable
              key={partMode}
              label={`${getPartLabel(partMode)}: ${text}`}
              aria-expanded={partMode === openMode}
              onPress={() => togglePicker(partMode)}
              style={[
                styles.part,
                partMode === openMode && styles.open,
                Boolean(fieldProps.error) && styles.invalid,
              ]}
            >
              <Icon
                name={partMode === 'date' ? 'calendar-outline' : 'time-outline'}
                size={18}
                color="textSecondary"
              />
              <AppText color={value ? 'text' : 'textSecondary'} style={styles.text}>
                {text}
              </AppText>
            </Touchable>
          );
        })}
        {value && onClear && (
          <IconButton
            icon="close"
            label={`Clear ${fieldProps.label}`}
            onPress={() => {
              setOpenMode(null);
              onClear();
            }}
          />
        )}
      </View>
      {openMode && value && (
        <DatePicker
          key={openMode}
          mode={openMode}
          value={value}
          minimumDate={minimumDate}
          accessibilityLabel={`${getPartLabel(openMode)} picker`}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  part: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  open: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  text: { flexShrink: 1 },
}));
