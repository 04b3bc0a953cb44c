import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { EVENT_TYPE_ICONS, EVENT_TYPE_LABELS, EVENT_TYPES } from '@/constants/calendar';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { EventType } from '@/contracts/api.gen';

interface EventTypeSelectProps {
  value: EventType;
  onChange: (type: EventType) => void;
}

export function EventTypeSelect({ value, onChange }: EventTypeSelectProps): ReactElement {
  const { colors, eventAccents } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.options}>
      {EVENT_TYPES.map((type) => {
        const { color } = eventAccents[type];
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            label={EVENT_TYPE_LABELS[type]}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && { backgroundColor: color, borderColor: color }]}
          >
            <Icon
              name={EVENT_TYPE_ICONS[type]}
              size={20}
              tintColor={isSelected ? colors.onPrimary : color}
            />
            <AppText variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'}>
              {EVENT_TYPE_LABELS[type]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 64,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
}));
