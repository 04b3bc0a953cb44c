/** The user `callerId` acts on the user `userId` in the team `teamId`. */
export interface MemberAction {
  teamId: string;
  userId: string;
  callerId: string;
}

export function createMemberAction({
  params,
  user,
}: {
  params: { id: string; userId: string };
  user: { id: string };
}): MemberAction {
  return { teamId: params.id, userId: params.userId, callerId: user.id };
}
