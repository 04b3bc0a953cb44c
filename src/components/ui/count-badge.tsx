import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { useTheme } from '@/context/theme-context';

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** For a screen reader. Undefined when nothing is unread. */
export function describeUnreadCount(unreadCount: number): string | undefined {
  return unreadCount > 0 ? `${formatBadgeCount(unreadCount)} unread` : undefined;
}

/** An unread count; renders nothing for zero. */
export function CountBadge({ count, icon }: { count: number; icon?: IconName }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <Badge
      icon={icon}
      label={formatBadgeCount(count)}
      accent={{ color: colors.onPrimary, tint: colors.info }}
    />
  );
}
