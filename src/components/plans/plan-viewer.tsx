import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockSummary } from '@/components/plans/block-summary';
import { PlanEventSummary } from '@/components/plans/plan-event-summary';
import { PlanTotal } from '@/components/plans/plan-total';
import { TimelineRow } from '@/components/plans/timeline-row';
import { StartTimerButton } from '@/components/timer/start-timer-button';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/theme';
import type { Plan } from '@/contracts/api.gen';
import { getBlockChildren } from '@/domain/plans/block-children';
import { countFlaggedBlocks } from '@/domain/plans/plan-events';
import {
  formatPlanDate,
  formatStartTime,
  getStartOffset,
  getTotalMinutes,
} from '@/domain/plans/plan-timing';
import { usePlanEvent } from '@/hooks/plans/use-plan-event';
import { useSharePlanPdf } from '@/hooks/plans/use-share-plan-pdf';
import { useOfflineLabel } from '@/hooks/plans/use-upcoming-plans';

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
  const { blocks, date } = plan;
  const event = usePlanEvent(plan.id, eventId);
  const offlineLabel = useOfflineLabel(plan.id);
  const sharePdf = useSharePlanPdf(plan, event);

  return (
    <>
      <Card>
        {event && (
          <PlanEventSummary event={event} flaggedBlockCount={countFlaggedBlocks(blocks, event)} />
        )}
        {!event && date && (
          <View style={styles.date}>
            <IconTile icon="calendar-outline" />
            <AppText variant="bodyStrong" style={styles.dateText}>
              {formatPlanDate(date)}
            </AppText>
          </View>
        )}
        {(event ?? date) && <Divider />}
        <PlanTotal
          blockMinutes={blocks.map(({ minutes }) => minutes)}
          targetMinutes={plan.targetMinutes}
          sport={plan.sport}
        />
        {offlineLabel ? (
          <Badge icon="cloud-done-outline" tone="info" label={offlineLabel} style={styles.badge} />
        ) : null}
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
      </Card>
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
          <AppText variant="small" color="textSecondary" style={styles.finish}>
            Finish
          </AppText>
        </TimelineRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  dateText: { flex: 1 },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  finish: { paddingTop: SPACING.xs, paddingLeft: SPACING.md },
});
