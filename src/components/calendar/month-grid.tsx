import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayCell, MAX_GRID_FONT_SCALE } from '@/components/calendar/day-cell';
import { EventMarker } from '@/components/calendar/event-marker';
import { MonthHeader } from '@/components/calendar/month-header';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { EVENT_TYPE_LABELS, EVENT_TYPES } from '@/constants/calendar';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { filterEventsByDays } from '@/domain/calendar/event-days';
import {
  DAYS_PER_WEEK,
  formatMonth,
  getMonth,
  listDaysOfWeek,
  listMonthWeeks,
  listWeekdays,
  shiftMonth,
} from '@/domain/calendar/months';
import { shiftDay } from '@/domain/calendar/wall-clock';
import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';

const SWIPE_DISTANCE = 30;
const SCROLL_DISTANCE = 15;
/** In a shorter window a whole month hides the day's events, so the grid starts as one week. */
const MIN_MONTH_WINDOW_HEIGHT = 640;

interface MonthGridProps {
  /** Its month or week is the one shown. */
  selectedDay: string;
  today: string;
  events: readonly CalendarEvent[];
  isHeaderOnly: boolean;
  onSelectDay: (day: string) => void;
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { selectedDay, today, events, isHeaderOnly, onSelectDay } = props;
  const firstWeekday = useFirstWeekday();
  const isShortWindow = useWindowDimensions().height < MIN_MONTH_WINDOW_HEIGHT;
  const [isWeek, setIsWeek] = useState(isShortWindow);
  const month = getMonth(selectedDay);
  const weeks = isWeek
    ? [listDaysOfWeek(selectedDay, firstWeekday)]
    : listMonthWeeks(month, firstWeekday);
  const days = weeks.flat().filter((day) => day !== null);
  const visibleEvents = filterEventsByDays(events, days.at(0) ?? selectedDay, days.at(-1));

  function shiftPeriod(periodCount: number): void {
    if (isWeek) return onSelectDay(shiftDay(selectedDay, periodCount * DAYS_PER_WEEK));
    const nextMonth = shiftMonth(month, periodCount);
    onSelectDay(nextMonth === getMonth(today) ? today : `${nextMonth}-01`);
  }

  function selectDay(day: string): void {
    if (isShortWindow) setIsWeek(true);
    onSelectDay(day);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) shiftPeriod(translationX < 0 ? 1 : -1);
    });

  return (
    <Card isPadded={false} style={styles.card}>
      <MonthHeader
        month={month}
        period={isWeek ? 'week' : 'month'}
        onTogglePeriod={() => setIsWeek(!isWeek)}
        onShiftPeriod={shiftPeriod}
        onSelectToday={days.includes(today) ? undefined : () => onSelectDay(today)}
      />
      {!isHeaderOnly && (
        <>
          <WeekdayNames firstWeekday={firstWeekday} />
          <GestureDetector gesture={swipe} touchAction="pan-y">
            <View role="radiogroup" aria-label={formatMonth(month)} collapsable={false}>
              {weeks.map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                  {week.map((day, dayIndex) =>
                    day ? (
                      <DayCell
                        key={day}
                        day={day}
                        today={today}
                        events={filterEventsByDays(visibleEvents, day)}
                        isSelected={day === selectedDay}
                        onPress={() => selectDay(day)}
                      />
                    ) : (
                      <View key={dayIndex} style={styles.column} />
                    ),
                  )}
                </View>
              ))}
            </View>
          </GestureDetector>
          {!isWeek && <MarkerLegend />}
        </>
      )}
    </Card>
  );
}

function WeekdayNames({ firstWeekday }: { firstWeekday: number }): ReactElement {
  return (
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
  );
}

function MarkerLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {EVENT_TYPES.map((type) => (
        <View key={type} style={styles.legendEntry}>
          <EventMarker type={type} />
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {EVENT_TYPE_LABELS[type]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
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
