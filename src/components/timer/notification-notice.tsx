import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { PermissionNotice } from '@/components/ui/permission-notice';
import { useAdapters } from '@/context/services-context';

/** Names the system setting that can silence or delay the notification at a block's end. */
export function NotificationNotice({ isRefused }: { isRefused: boolean }): ReactNode {
  const { openExactAlarmSettings } = useAdapters().localNotifications;
  if (isRefused) {
    return (
      <PermissionNotice
        title="Notifications are off"
        message="Turn them on to be alerted at the end of a block while your phone is locked."
      />
    );
  }
  if (!openExactAlarmSettings) return null;
  return (
    <Notice
      tone="neutral"
      icon="alarm-outline"
      message="The alert at the end of a block can come late unless Drillside may set alarms."
      action={{ label: 'Check alarm settings', onPress: () => void openExactAlarmSettings() }}
    />
  );
}
