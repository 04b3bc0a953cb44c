import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { getErrorMessage } from '@/services/api/error-messages';

/** The user-facing message of a failed request; renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
