import { getLateMinutes } from '@/domain/timer/timer-labels';

test.each([
  ['15:25:40', -35],
  ['15:59:30', 0],
  ['16:10:59', 10],
])('finishing at %s is %d minutes after 16:00 on the clock', (finishTime, expectedMinutes) => {
  const parseTime = (time) => Date.parse(`2027-01-12T${time}Z`);
  expect(getLateMinutes(parseTime(finishTime), parseTime('16:00:00'))).toBe(expectedMinutes);
});
