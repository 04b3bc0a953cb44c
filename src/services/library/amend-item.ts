import type { QueryClient } from '@tanstack/react-query';

import type { ItemBody } from '@/contracts/api.gen';
import { toItemBody } from '@/domain/library/item-body';
import type { LocalEdit } from '@/domain/library/local-edit';
import type { Api } from '@/services/api/create-api';
import type { DraftService } from '@/services/library/draft-service';
import { createItemQuery } from '@/services/library/item-queries';

export interface AmendDependencies {
  api: Api;
  queryClient: QueryClient;
  drafts: DraftService;
}

async function fetchStoredItem(
  { api, queryClient }: AmendDependencies,
  itemId: string,
): Promise<Pick<LocalEdit, 'body' | 'baseUpdatedAt'>> {
  // Not the cached version, which would overwrite a colleague's latest edit.
  const item = await queryClient.fetchQuery({
    ...createItemQuery(api, itemId),
    networkMode: 'always',
  });
  return { body: toItemBody(item), baseUpdatedAt: item.updatedAt };
}

/** Changes an item outside its editor. With a draft, it changes the draft, which stays unsaved. */
export async function amendItem(
  dependencies: AmendDependencies,
  itemId: string,
  amendBody: (body: ItemBody) => ItemBody,
): Promise<{ isDraft: boolean }> {
  const { drafts } = dependencies;
  const draft = drafts.drafts.getState()[itemId];
  const { body, baseUpdatedAt } =
    draft ?? drafts.writes.getState()[itemId] ?? (await fetchStoredItem(dependencies, itemId));
  const edit = { id: itemId, body: amendBody(body), baseUpdatedAt };
  await (draft ? drafts.saveDraft(edit) : drafts.queueWrite(edit));
  return { isDraft: draft !== undefined };
}
