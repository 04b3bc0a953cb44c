import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Report, ReportBody } from '@/contracts/api.gen';
import { useVisibilityRefresh } from '@/hooks/moderation/use-visibility-refresh';
import { useShowError } from '@/hooks/use-show-error';
import { unwrap } from '@/services/api/unwrap';
import { removeFromFeeds } from '@/services/discover/discover-queries';
import { removeItemFromLists } from '@/services/library/item-cache';

/** Sends a report, hides its target and offers Undo. `onReported` runs before the target is removed from the cache. */
export function useReport(onReported: () => void): UseMutationResult<Report, Error, ReportBody> {
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const refreshVisibility = useVisibilityRefresh();

  async function withdrawReport(id: string): Promise<void> {
    await unwrap(api.DELETE('/reports/{id}', { params: { path: { id } } }));
    refreshVisibility();
    showToast('Report withdrawn');
  }

  return useMutation({
    mutationFn: (body) => unwrap(api.POST('/reports', { body })),
    onSuccess(report, { targetType, targetId }) {
      onReported();
      if (targetType === 'item') {
        removeFromFeeds(queryClient, ({ id }) => id === targetId);
        removeItemFromLists(queryClient, targetId);
      }
      refreshVisibility();
      showToast('Reported, and hidden from you', {
        action: { label: 'Undo', onPress: () => void withdrawReport(report.id).catch(showError) },
      });
    },
  });
}
