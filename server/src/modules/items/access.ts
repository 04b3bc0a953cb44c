import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { items, type ItemRow } from '../../db/schema/items.js';

/** Each level includes the ones below it. `read` is the public's; `member` is a player's. */
export const ACCESS_LEVEL = { none: 0, read: 1, member: 2, edit: 3, own: 4 } as const;

export type AccessibleItem = ItemRow & { accessLevel: number };

type UserId = string | Placeholder;

function formatLevel(name: keyof typeof ACCESS_LEVEL): SQL {
  return sql.raw(String(ACCESS_LEVEL[name]));
}

// The expressions below refer to the row of `items` in the query that embeds them.

/** An item with a staff share inherits nothing for players or the public. */
export const hasStaffShare = sql<boolean>`exists (
  select from shares staff_share
  where staff_share.item_id = items.id and staff_share.audience = 'staff'
)`;

export const isPublishable = sql<boolean>`(
  items.item_type <> 'clip' or items.video_uploader_id is not distinct from items.owner_id
)`;

export const needsVideoConsent = sql<boolean>`(
  items.item_type = 'clip' and items.video_consent_at is null
)`;

/**
 * The shares of the item, and of the plans and playlists of the same owner that contain it. The
 * parent is read in a subquery, because for a join the planner may scan the owner's whole library
 * for every item.
 */
const grantingShares = sql`(
  select share.team_id, share.audience, false as is_inherited
  from shares share where share.item_id = items.id
  union all
  select share.team_id, share.audience, true
  from item_children link join shares share on share.item_id = link.parent_id
  where link.child_id = items.id and link.child_type = items.item_type
    and (select parent.owner_id from items parent where parent.id = share.item_id) = items.owner_id
)`;

/** An array, which PostgreSQL reads once for a query and not for each item. */
function selectTeamIds(userId: UserId, roleCondition: SQL): SQL {
  return sql`array(select team_id from memberships where user_id = ${userId} and ${roleCondition})`;
}

/** Whether a public share of the item, or of a parent, applies to this user. */
export function isOpenToPublic(userId: UserId): SQL<boolean> {
  return sql`(
    ${isPublishable} and not ${needsVideoConsent}
    and exists (select from users reader where reader.id = ${userId} and reader.role = 'coach')
    and not exists (
      select from user_blocks block
      where block.blocker_id = ${userId} and block.blocked_id = items.owner_id
    )
  )`;
}

export function isReportedBy(userId: UserId): SQL<boolean> {
  return sql`exists (
    select from reports report where report.item_id = items.id and report.reporter_id = ${userId}
  )`;
}

/** The only definition of the access rules. `playerTeamIds` is an SQL array. */
function createAccessLevel(userId: UserId, playerTeamIds: SQL): SQL<number> {
  const coachTeamIds = selectTeamIds(userId, sql`role in ('owner', 'staff')`);
  return sql`(case
    when items.owner_id = ${userId} then ${formatLevel('own')}
    when items.taken_down_at is not null or ${isReportedBy(userId)} then ${formatLevel('none')}
    else (
      select coalesce(max(case
        when share.team_id = any(${coachTeamIds}) then ${formatLevel('edit')}
        when share.is_inherited and ${hasStaffShare} then null
        when share.audience = 'team' and share.team_id = any(${playerTeamIds})
          then ${formatLevel('member')}
        when share.audience = 'public' and ${isOpenToPublic(userId)} then ${formatLevel('read')}
      end), ${formatLevel('none')})
      from ${grantingShares} share
    )
  end)`;
}

/** The user's `ACCESS_LEVEL` for the row of `items`. */
export function selectAccessLevel(userId: UserId): SQL<number> {
  return createAccessLevel(userId, selectTeamIds(userId, sql`role = 'player'`));
}

/** Like `selectAccessLevel`, without the teams in which the user is a player. */
export function selectCoachAccessLevel(userId: UserId): SQL<number> {
  return createAccessLevel(userId, sql`array[]::uuid[]`);
}

/** A condition on `items`. */
export function canReadItem(userId: UserId): SQL {
  return sql`${selectAccessLevel(userId)} > ${formatLevel('none')}`;
}

/** The items that match `condition`, readable or not, each with the user's access level. */
export function findItemsWithAccess(
  executor: Executor,
  userId: string,
  condition: SQL | undefined,
): Promise<AccessibleItem[]> {
  return executor
    .select({ ...getTableColumns(items), accessLevel: selectAccessLevel(userId) })
    .from(items)
    .where(condition);
}
