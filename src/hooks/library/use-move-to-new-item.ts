import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useShowError } from '@/hooks/use-show-error';

/** Takes the id of an item whose save was refused, and resolves to the id of the new item. */
export function useMoveToNewItem(): UseMutationResult<string, Error, string> {
  const { drafts } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: drafts.moveToNewItem,
    onSuccess: () => showToast('Kept in My Library as a new item'),
    onError: useShowError(),
  });
}
