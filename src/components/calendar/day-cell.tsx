import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EventMarker } from '@/components/calendar/event-marker';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { EVENT_TYPE_LABELS } from '@/constants/calendar';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { getFirstDay, getLastDay, isMultiDay } from '@/domain/calendar/event-days';
import { formatLongDay } from '@/domain/calendar/format-day';

const MAX_MARKER_COUNT = 3;
const CANCELLED_OPACITY = 0.3;
/** Seven columns are too narrow for larger numbers. */
export const MAX_GRID_FONT_SCALE = 1.3;

interface DayCellProps {
  day: string;
  today: string;
  events: CalendarEvent[];
  isSelected: boolean;
  onPress: () => void;
}

function describeType({ type, isCancelled }: CalendarEvent): string {
  return `${EVENT_TYPE_LABELS[type]}${isCancelled ? ' cancelled' : ''}`;
}

export function DayCell({ day, today, events, isSelected, onPress }: DayCellProps): ReactElement {
  const { eventAccents } = useTheme();
  const styles = useStyles();
  const isToday = day === today;
  const spanningEvent = events.find((event) => isMultiDay(event) && !event.isCancelled);
  const labels = [isToday && 'Today', formatLongDay(day, today), ...events.map(describeType)];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={labels.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      {spanningEvent && (
        <View
          style={[
            styles.band,
            { backgroundColor: eventAccents[spanningEvent.type].tint },
            day === getFirstDay(spanningEvent) && styles.bandStart,
            day === getLastDay(spanningEvent) && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isToday || isSelected || events.length > 0 ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : day < today ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          isTabular
        >
          {parseISO(day).getDate()}
        </AppText>
      </View>
      <View style={styles.markers}>
        {events.slice(0, MAX_MARKER_COUNT).map(({ id, type, isCancelled }) => (
          <View key={id} style={isCancelled && styles.cancelled}>
            <EventMarker type={type} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const NUMBER_SIZE = 32;
const BAND_INSET = 4;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', paddingBottom: 5 },
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: NUMBER_SIZE },
  bandStart: {
    left: BAND_INSET,
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
  },
  bandEnd: {
    right: BAND_INSET,
    borderTopRightRadius: RADIUS.pill,
    borderBottomRightRadius: RADIUS.pill,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: NUMBER_SIZE / 2,
  },
  today: { borderColor: colors.primary, borderWidth: 1.5 },
  selected: { backgroundColor: colors.primary },
  markers: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 9 },
  cancelled: { opacity: CANCELLED_OPACITY },
}));
