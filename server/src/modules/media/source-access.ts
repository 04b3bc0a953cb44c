import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { COLUMN_CASING, type Executor } from '../../db/client.js';
import { mediaFiles } from '../../db/schema/media.js';
import { memberships } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { isCoachMembership } from '../teams/guards.js';
import { findMediaFile } from './uploads.js';

/** A condition on `mediaFiles`. A video is open to a team only while its owner coaches that team. */
export function matchReadableSources(userId: string): SQL | undefined {
  const builder = new QueryBuilder({ casing: COLUMN_CASING });

  const coachedTeamIds = builder
    .select({ teamId: memberships.teamId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isCoachMembership));
  const ownerMembership = builder
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.teamId, mediaFiles.teamId),
        eq(memberships.userId, mediaFiles.ownerId),
        isCoachMembership,
      ),
    );
  return and(
    eq(mediaFiles.kind, 'video'),
    eq(mediaFiles.isDeleted, false),
    or(
      eq(mediaFiles.ownerId, userId),
      // An array, unlike IN with a subquery, lets PostgreSQL combine the owner and team indexes.
      and(sql`${mediaFiles.teamId} = any(array(${coachedTeamIds}))`, exists(ownerMembership)),
    ),
  );
}

/** The error for a source video that `matchReadableSources` did not match. */
export async function createSourceAccessError(executor: Executor, id: string): Promise<ApiError> {
  const file = await findMediaFile(executor, id);
  return file?.kind === 'video' && !file.isDeleted && file.ownerId
    ? new ApiError('source_video_forbidden', `The caller may not read source video ${id}`)
    : new ApiError('source_video_not_found', `Source video ${id} does not exist`);
}
