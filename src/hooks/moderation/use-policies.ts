import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Policies } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

/** The operator's policies and support address. Needs no session. */
export function usePolicies(): UseQueryResult<Policies> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['policies'],
    queryFn: ({ signal }) => unwrap(api.GET('/policies', { signal })),
  });
}
