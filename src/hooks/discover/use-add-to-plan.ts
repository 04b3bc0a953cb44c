import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters, useServices } from '@/context/services-context';
import { useSaveCopy } from '@/hooks/discover/use-save-copy';
import { addDrillToPlan } from '@/services/plans/add-drill-to-plan';

/** Takes a plan's id. The plan gets the user's copy, so the author's edits never change it. */
export function useAddToPlan(
  publishedItemId: string,
): UseMutationResult<{ isDraft: boolean }, Error, string> {
  const services = useServices();
  const { createUuid } = useAdapters();
  const saveCopy = useSaveCopy();
  return useMutation({
    async mutationFn(planId) {
      const drill = await saveCopy.mutateAsync(publishedItemId);
      return addDrillToPlan(services, { planId, drill, blockId: createUuid() });
    },
  });
}
