import type { Item } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from './accounts';

export function saveCopy({ api }: Account, { id }: Item): Promise<Item> {
  return unwrap(api.POST('/discover/{id}/save', { params: { path: { id } } }));
}
