import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Passkey } from '@/contracts/api.gen';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';

const PASSKEYS_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: ({ signal }) =>
      fetchAllPages((query) => unwrap(api.GET('/me/passkeys', { params: { query }, signal }))),
  });
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { account } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: account.addPasskey,
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
      showToast('Passkey added');
    },
  });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, Passkey> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ id }: Passkey) =>
      unwrap(api.DELETE('/me/passkeys/{id}', { params: { path: { id } } })),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
      showToast('Passkey removed');
    },
  });
}
