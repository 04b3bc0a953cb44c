import { act, waitFor } from '@testing-library/react-native';

import { summarizeItem } from '@/domain/library/item-summary';
import { useItemList } from '@/hooks/library/use-item-list';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { createResponse } from '../../fakes/route';
import { buildDrawingBody, buildUser } from '../../support/builders';
import { renderAppHook } from '../../support/render-screen';

test('loads the next page when the end of the list is reached during a refetch', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  const [first, second] = ['First', 'Second'].map((title) =>
    summarizeItem(storeItem(api.state, user, buildDrawingBody({ title }))),
  );
  let responseGate = Promise.resolve();
  let releaseResponse;
  api.overrideRoute('GET /items', async ({ query }) => {
    await responseGate;
    return query.has('cursor')
      ? createResponse(200, { data: [second], nextCursor: null })
      : createResponse(200, { data: [first], nextCursor: 'page-2' });
  });
  const { result } = await renderAppHook(() => useItemList(), { api, user });
  await waitFor(() => expect(result.current.data).toHaveLength(1));
  responseGate = new Promise((resolve) => (releaseResponse = resolve));
  act(() => void result.current.refetch());
  await waitFor(() => expect(result.current.fetchStatus).toBe('fetching'));

  act(() => result.current.loadMore());
  releaseResponse();

  await waitFor(() => expect(result.current.data).toHaveLength(2));
});
