export const teamKeys = {
  all: ['teams'],
  list: ['teams', 'list'],
  pendingJoins: ['teams', 'pending-joins'],
  currentId: ['current-team-id'],
  hub: (teamId: string) => ['teams', teamId, 'hub'],
  members: (teamId: string) => ['teams', teamId, 'members'],
  joinRequests: (teamId: string) => ['teams', teamId, 'join-requests'],
  staffInvites: (teamId: string) => ['teams', teamId, 'staff-invites'],
  removedMembers: (teamId: string) => ['teams', teamId, 'removed-members'],
} as const;
