const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour < AFTERNOON_START_HOUR) return 'Good morning';
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}
