import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttendanceBar } from '@/components/calendar/attendance-bar';
import { EventHeadline } from '@/components/calendar/event-headline';
import { PlanRow } from '@/components/calendar/plan-row';
import { RsvpButtons } from '@/components/calendar/rsvp-buttons';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useOpenTeam } from '@/context/open-team-context';
import type { CalendarEvent, ItemSummary } from '@/contracts/api.gen';
import { describeAttendance } from '@/domain/calendar/attendance';
import { describeCountdown, describeTimeRange } from '@/domain/calendar/describe-event';
import { isTeamCoach } from '@/domain/teams/roles';
import { useEventPlanning } from '@/hooks/plans/use-event-planning';

export interface NextEventActions {
  onOpenEvent: (event: CalendarEvent) => void;
  onOpenPlan: (plan: Pick<ItemSummary, 'id'>) => void;
  onCreatePlan: (event: CalendarEvent) => void;
}

interface NextEventCardProps extends NextEventActions {
  event: CalendarEvent;
  /** Null when `event` has no plan that the user may read. */
  plan: ItemSummary | null;
  now: Date;
}

export function NextEventCard({ event, plan, now, ...actions }: NextEventCardProps): ReactElement {
  const needsPlan = isTeamCoach(useOpenTeam()) && event.type === 'practice' && !event.planId;
  const timeRange = describeTimeRange(event);
  const labels = [
    `Next: ${event.title}`,
    describeCountdown(event, now),
    timeRange,
    event.location,
    describeAttendance(event.rsvpCounts),
  ];
  return (
    <RowGroup>
      <View style={styles.content}>
        <Touchable
          label={labels.filter(Boolean).join(', ')}
          onPress={() => actions.onOpenEvent(event)}
          style={styles.summary}
        >
          <EventHeadline event={event} now={now}>
            <AppText variant="small" color="textSecondary">
              {timeRange}
            </AppText>
            {event.location ? (
              <AppText variant="small" color="textSecondary" numberOfLines={2}>
                {event.location}
              </AppText>
            ) : null}
          </EventHeadline>
          <AttendanceBar event={event} />
        </Touchable>
        <RsvpButtons event={event} />
      </View>
      {plan && <PlanRow plan={plan} onPress={() => actions.onOpenPlan(plan)} />}
      {needsPlan && <UnlinkedPlanRow event={event} {...actions} />}
    </RowGroup>
  );
}

/** Starts a plan for `event`, or opens the one that was already started on this device. */
function UnlinkedPlanRow({
  event,
  onOpenPlan,
  onCreatePlan,
}: NextEventActions & { event: CalendarEvent }): ReactElement {
  const { pendingPlan } = useEventPlanning(event);
  if (!pendingPlan) {
    return (
      <ListRow
        icon="clipboard-outline"
        title="Plan this practice"
        onPress={() => onCreatePlan(event)}
      />
    );
  }
  return (
    <ListRow
      icon="clipboard-outline"
      title={pendingPlan.title || 'Your plan'}
      subtitle={pendingPlan.isDraft ? 'Draft' : 'Waiting to sync'}
      onPress={() => onOpenPlan(pendingPlan)}
    />
  );
}

export function NextEventSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.skeletonHeadline}>
        <Skeleton width={64} height={70} radius={RADIUS.card} />
        <View style={styles.skeletonTexts}>
          <Skeleton width="35%" />
          <Skeleton width="70%" height={22} />
          <Skeleton width="55%" />
        </View>
      </View>
      <Skeleton height={6} />
      <Skeleton height={MIN_TOUCH_TARGET} radius={RADIUS.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  summary: { gap: SPACING.md },
  skeletonHeadline: { flexDirection: 'row', gap: SPACING.lg },
  skeletonTexts: { flex: 1, gap: SPACING.sm },
});
