import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayCell, MAX_GRID_FONT_SCALE } from '@/components/calendar/day-cell';
import { EventMarker } from '@/components/calendar/event-marker';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { EVENT_TYPE_LABELS, EVENT_TYPES } from '@/constants/calendar';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { filterEventsByDays } from '@/domain/calendar/event-days';
import {
  formatMonth,
  getMonth,
  listMonthWeeks,
  listWeekdays,
  shiftMonth,
} from '@/domain/calendar/months';
import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';

const SWIPE_DISTANCE = 30;
const SCROLL_DISTANCE = 15;

interface MonthGridProps {
  /** Its month is the one shown. */
  selectedDay: string;
  today: string;
  events: readonly CalendarEvent[];
  isHeaderOnly: boolean;
  onSelectDay: (day: string) => void;
}

export function MonthGrid({
  selectedDay,
  today,
  events,
  isHeaderOnly,
  onSelectDay,
}: MonthGridProps): ReactElement {
  const firstWeekday = useFirstWeekday();
  const month = getMonth(selectedDay);
  const monthEvents = filterEventsByDays(events, `${month}-01`, `${month}-31`);

  function changeMonth(monthCount: number): void {
    const nextMonth = shiftMonth(month, monthCount);
    onSelectDay(nextMonth === getMonth(today) ? today : `${nextMonth}-01`);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX }) => changeMonth(translationX < 0 ? 1 : -1));

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {formatMonth(month)}
        </AppText>
        {month !== getMonth(today) && (
          <Button label="Today" variant="ghost" size="compact" onPress={() => onSelectDay(today)} />
        )}
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          onPress={() => changeMonth(1)}
        />
      </View>
      {!isHeaderOnly && (
        <>
          <View aria-hidden style={[styles.week, styles.weekdays]}>
            {listWeekdays(firstWeekday).map(({ name }) => (
              <AppText
                key={name}
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.column}
              >
                {name.slice(0, 3)}
              </AppText>
            ))}
          </View>
          <GestureDetector gesture={swipe} touchAction="pan-y">
            <View role="radiogroup" aria-label={formatMonth(month)} collapsable={false}>
              {listMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                  {week.map((day, dayIndex) =>
                    day ? (
                      <DayCell
                        key={day}
                        day={day}
                        today={today}
                        events={filterEventsByDays(monthEvents, day)}
                        isSelected={day === selectedDay}
                        onPress={() => onSelectDay(day)}
                      />
                    ) : (
                      <View key={dayIndex} style={styles.column} />
                    ),
                  )}
                </View>
              ))}
            </View>
          </GestureDetector>
          <View aria-hidden style={styles.legend}>
            {EVENT_TYPES.map((type) => (
              <View key={type} style={styles.legendEntry}>
                <EventMarker type={type} />
                <AppText variant="caption" color="textSecondary">
                  {EVENT_TYPE_LABELS[type]}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  title: { flex: 1 },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: SPACING.sm },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
