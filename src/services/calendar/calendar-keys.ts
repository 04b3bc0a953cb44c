/** Under the team's key, so that whatever refreshes the team also refreshes its calendar. */
export const calendarKeys = {
  lists: (teamId: string) => ['teams', teamId, 'events'],
  recent: (teamId: string) => ['teams', teamId, 'events', 'recent'],
  month: (teamId: string, month: string) => ['teams', teamId, 'events', month],
  event: (teamId: string, eventId: string) => ['teams', teamId, 'event', eventId],
  rsvps: (teamId: string, eventId: string) => ['teams', teamId, 'rsvps', eventId],
} as const;
