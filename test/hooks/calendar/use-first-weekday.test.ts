import { renderHook } from '@testing-library/react-native';
import { useCalendars, Weekday } from 'expo-localization';

import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
}));

test.each([
  [Weekday.SUNDAY, 7],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 1],
])("the device's first weekday %s is ISO weekday %s", (firstWeekday, expected) => {
  const calendar = { firstWeekday, calendar: null, timeZone: null, uses24hourClock: null };
  jest.mocked(useCalendars).mockReturnValue([calendar]);
  expect(renderHook(useFirstWeekday).result.current).toBe(expected);
});
