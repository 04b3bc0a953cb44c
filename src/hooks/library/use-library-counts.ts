import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { LibraryCounts } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';
import { itemKeys } from '@/services/library/item-queries';

export function useLibraryCounts(): UseQueryResult<LibraryCounts> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...itemKeys.all, 'counts'],
    queryFn: ({ signal }) => unwrap(api.GET('/items/counts', { signal })),
  });
}
