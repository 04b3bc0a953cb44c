import type { Database } from '../../db/client.js';
import type { UserRow } from '../../db/schema/accounts.js';
import { LIMITS } from '../../limits.js';
import { requireCoachAccount } from '../accounts/guards.js';
import { ACCESS_LEVEL, type AccessibleItem } from './access.js';
import { copyItem, type ChildAction } from './copy-items.js';
import { requireItemAccess } from './guards.js';

const TITLE_SUFFIX = ' (copy)';

function getChildAction({ accessLevel }: AccessibleItem): ChildAction {
  if (accessLevel === ACCESS_LEVEL.own) return 'reference';
  return accessLevel === ACCESS_LEVEL.none ? 'omit' : 'copy';
}

/** Returns the id of the user's new item. */
export function duplicateItem(database: Database, user: UserRow, itemId: string): Promise<string> {
  return database.transaction(async (transaction) => {
    const original = await requireItemAccess(transaction, user.id, itemId, 'edit');
    requireCoachAccount(user);
    const markedTitle = original.title + TITLE_SUFFIX;
    const title = markedTitle.length <= LIMITS.titleMaxLength ? markedTitle : original.title;
    return copyItem(transaction, { ...original, title }, user.id, getChildAction);
  });
}
