import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAdapters } from '@/context/services-context';

interface PermissionNoticeProps {
  title: string;
  /** The purpose of the permission, and the features that work without it. */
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
