import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent, Plan } from '@/contracts/api.gen';
import { createFileName } from '@/domain/file-name';
import { renderPlanHtml } from '@/domain/plans/print-plan';

/** Makes the PDF on the phone, so it needs no connection, and opens the share sheet. */
export function useSharePlanPdf(
  plan: Plan,
  event: CalendarEvent | undefined,
): UseMutationResult<void, Error, void> {
  const { printToFile, shareFile } = useAdapters();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn() {
      const uri = await printToFile(renderPlanHtml(plan, event));
      const fileName = createFileName(plan.title, 'pdf');
      await shareFile({ uri, fileName, mimeType: 'application/pdf' });
    },
    onError: () =>
      showToast('The PDF couldn’t be shared. Check your phone’s free storage and try again.', {
        tone: 'error',
      }),
  });
}
