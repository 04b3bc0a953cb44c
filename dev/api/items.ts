import { randomUUID } from 'node:crypto';

import type { Item, ItemBodyInput, Share, Team } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from './accounts';

export function saveItem(
  account: Account,
  body: ItemBodyInput,
  id: string = randomUUID(),
): Promise<Item> {
  return unwrap(account.api.PUT('/items/{id}', { params: { path: { id } }, body }));
}

export function shareItem(
  owner: Account,
  { id: itemId, itemType }: Item,
  team: Team,
  audience: 'staff' | 'team' = 'team',
): Promise<Share> {
  return unwrap(
    owner.api.POST('/shares', { body: { itemType, itemId, teamId: team.id, audience } }),
  );
}

export function publishItem(
  owner: Account,
  { id: itemId, itemType }: Item,
  level: Team['level'] = 'youth',
): Promise<Share> {
  return unwrap(
    owner.api.POST('/shares', {
      body: { itemType, itemId, audience: 'public', level, hasVideoConsent: true },
    }),
  );
}
