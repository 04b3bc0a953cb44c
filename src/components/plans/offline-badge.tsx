import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useOfflinePlan } from '@/hooks/plans/use-upcoming-plans';

/** Marks a plan of the coming week that opens with no signal. Renders nothing for any other. */
export function OfflineBadge({ planId }: { planId: string }): ReactNode {
  const plan = useOfflinePlan(planId);
  if (!plan) return null;
  return (
    <Badge
      icon="cloud-done-outline"
      tone="info"
      label={plan.clips.length > 0 ? 'Available offline, except video' : 'Available offline'}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', maxWidth: '100%' } });
