import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/services-context';
import { createThemedStyles } from '@/context/theme-context';

type PickerMode = 'date' | 'time';

const PICKER_MODES = { date: ['date'], time: ['time'], datetime: ['date', 'time'] } as const;

function formatPart(value: Date, mode: PickerMode, isCompact: boolean): string {
  if (mode === 'time')
    return value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return format(value, isCompact && isThisYear(value) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

interface DateFieldProps extends FieldProps {
  mode: keyof typeof PICKER_MODES;
  /** Shown and picked in the device's time zone. */
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a clear button, for an optional date. */
  onClear?: () => void;
  minimumDate?: Date;
  /** Renders a row for a RowGroup: the label, then compact buttons. */
  isRow?: boolean;
}

export function DateField({
  mode,
  value,
  onChange,
  onClear,
  minimumDate,
  isRow = false,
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
    <View style={isRow && styles.row}>
      <Field isLabelHidden={isRow} {...fieldProps}>
        <View style={[styles.parts, isRow && styles.rowParts]}>
          {isRow && (
            <AppText variant="bodyStrong" style={styles.rowLabel}>
              {fieldProps.label}
            </AppText>
          )}
          {PICKER_MODES[mode].map((partMode) => {
            const text = value ? formatPart(value, partMode, isRow) : `Choose a ${partMode}`;
            return (
              <Touchable
                key={partMode}
                label={`${getPartLabel(partMode)}: ${text}`}
                aria-expanded={partMode === openMode}
                onPress={() => togglePicker(partMode)}
                style={[
                  styles.part,
                  isRow && styles.rowPart,
                  partMode === openMode && styles.open,
                  Boolean(fieldProps.error) && styles.invalid,
                ]}
              >
                {!isRow && (
                  <Icon
                    name={partMode === 'date' ? 'calendar-outline' : 'time-outline'}
                    size={18}
                    color="textSecondary"
                  />
                )}
                <AppText
                  variant={isRow ? 'smallStrong' : 'body'}
                  color={value ? 'text' : 'textSecondary'}
                  isTabular={isRow && partMode === 'time'}
                  style={styles.text}
                >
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
          <View style={isRow && styles.rowPicker}>
            <DatePicker
              key={openMode}
              mode={openMode}
              value={value}
              minimumDate={minimumDate}
              accessibilityLabel={`${getPartLabel(openMode)} picker`}
              onChange={onChange}
              onClose={() => setOpenMode(null)}
            />
          </View>
        )}
      </Field>
    </View>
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
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  rowParts: { justifyContent: 'flex-end', gap: SPACING.xs },
  // The inline calendar of iOS needs the whole width of a small phone's card.
  rowPicker: { marginLeft: -SPACING.lg, marginRight: -SPACING.sm },
  rowLabel: { flexGrow: 1 },
  rowPart: {
    flexGrow: 0,
    minHeight: MIN_TOUCH_TARGET,
    backgroundColor: colors.muted,
    borderColor: colors.muted,
  },
  open: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  text: { flexShrink: 1 },
}));
