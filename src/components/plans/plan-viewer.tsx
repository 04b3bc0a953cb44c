import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockSummary } from '@/components/plans/block-summary';
import { PlanOverview } from '@/components/plans/plan-overview';
import { TimelineRow } from '@/components/plans/timeline-row';
import { StartTimerButton } from '@/components/timer/start-timer-button';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { Plan } from '@/contracts/api.gen';
import { getBlockChildren } from '@/domain/plans/block-children';
import { formatStartTime, getStartOffset, getTotalMinutes } from '@/domain/plans/plan-timing';
import { usePlanEvent } from '@/hooks/plans/use-plan-event';
import { useSharePlanPdf } from '@/hooks/plans/use-share-plan-pdf';

interface PlanViewerProps {
  plan: Plan;
  /** The event that the plan was opened from. Defaults to its next one. */
  eventId?: string;
  onOpenItem: (itemId: string) => void;
  /** Without it, the timer is not offered. */
  onOpenTimer?: () => void;
}

/** A plan to read, for a scrolling screen with the usual gutter. */
export function PlanViewer({
  plan,
  eventId,
  onOpenItem,
  onOpenTimer,
}: PlanViewerProps): ReactElement {
  const { blocks } = plan;
  const event = usePlanEvent(plan.id, eventId);
  const sharePdf = useSharePlanPdf(plan, event);

  return (
    <>
      <View style={styles.summary}>
        <PlanOverview plan={plan} event={event} />
        <View style={styles.actions}>
          {onOpenTimer && (
            <StartTimerButton
              plan={plan}
              event={event}
              onOpenTimer={onOpenTimer}
              style={styles.action}
            />
          )}
          <Button
            label="PDF"
            accessibilityLabel="Print or share as PDF"
            icon="print-outline"
            variant="secondary"
            size="compact"
            isBusy={sharePdf.isPending}
            onPress={() => sharePdf.mutate()}
            style={styles.action}
          />
        </View>
      </View>
      <View>
        {blocks.map((block, index) => (
          <TimelineRow key={block.id} time={formatStartTime(getStartOffset(blocks, index), event)}>
            <BlockSummary
              block={block}
              index={index}
              event={event}
              onOpenItem={onOpenItem}
              {...getBlockChildren(block, plan)}
            />
          </TimelineRow>
        ))}
        <TimelineRow time={formatStartTime(getTotalMinutes(blocks), event)} isLast>
          <View style={styles.finish}>
            <AppText variant="small" color="textSecondary">
              Finish
            </AppText>
          </View>
        </TimelineRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  finish: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingLeft: SPACING.md },
});
