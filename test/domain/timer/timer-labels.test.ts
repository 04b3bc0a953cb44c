import { formatCountdown, getLateMinutes } from '@/domain/timer/timer-labels';

test.each([
  ['15:25:40', -35],
  ['15:59:30', 0],
  ['16:10:59', 10],
])('finishing at %s is %d minutes after 16:00 on the clock', (finishTime, expectedMinutes) => {
  const parseTime = (time) => Date.parse(`2027-01-12T${time}Z`);
  expect(getLateMinutes(parseTime(finishTime), parseTime('16:00:00'))).toBe(expectedMinutes);
});

test.each([
  [1, '0:01'],
  [59_001, '1:00'],
  [120 * 60_000, '120:00'],
])('a countdown of %d ms reads %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
