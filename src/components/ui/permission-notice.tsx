import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAdapters } from '@/context/services-context';

interface PermissionNoticeProps {
  title: string;
  /** Says what the permission is for, and what still works without it. */
  message: string;
}

export function PermissionNotice({ title, message }: PermissionNoticeProps): ReactElement {
  const { openSettings } = useAdapters();
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={title}
      message={message}
      action={{ label: 'Open Settings', onPress: () => void openSettings() }}
    />
  );
}
