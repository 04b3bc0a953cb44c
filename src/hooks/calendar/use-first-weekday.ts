import { useCalendars, Weekday } from 'expo-localization';

/** The ISO weekday (Monday is 1) on which the device's week starts. */
export function useFirstWeekday(): number {
  const firstWeekday = useCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  // The device counts from Sunday.
  return firstWeekday === Weekday.SUNDAY ? 7 : firstWeekday - 1;
}
