export const teamKeys = {
  all: ['teams'],
  list: ['teams', 'list'],
  currentId: ['current-team-id'],
  /** The prefix of every query about one team. */
  detail: (teamId: string) => ['teams', teamId],
  hub: (teamId: string) => ['teams', teamId, 'hub'],
  members: (teamId: string) => ['teams', teamId, 'members'],
  joinRequests: (teamId: string) => ['teams', teamId, 'join-requests'],
  removedMembers: (teamId: string) => ['teams', teamId, 'removed-members'],
} as const;
