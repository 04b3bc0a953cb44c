import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FactList } from '@/components/plans/fact-list';
import { PlanTotal } from '@/components/plans/plan-total';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import type { CalendarEvent, Plan } from '@/contracts/api.gen';
import { describeEventTime } from '@/domain/plans/plan-events';
import { type Fact, listAttendanceFacts } from '@/domain/plans/plan-facts';
import { formatPlanDate } from '@/domain/plans/plan-timing';
import { useOfflineLabel } from '@/hooks/plans/use-upcoming-plans';

interface PlanOverviewProps {
  plan: Plan;
  event: CalendarEvent | undefined;
}

/** When the plan runs, how long it takes and who is going. */
export function PlanOverview({ plan, event }: PlanOverviewProps): ReactElement {
  const { blocks, date } = plan;
  const offlineLabel = useOfflineLabel(plan.id);
  const facts: Fact[] = event ? listAttendanceFacts(blocks, event) : [];
  if (offlineLabel) facts.push({ type: 'offline', text: offlineLabel });

  return (
    <Card>
      {event && (
        <View>
          <AppText variant="bodyStrong">{event.title}</AppText>
          <AppText variant="small" color="textSecondary">
            {describeEventTime(event)}
          </AppText>
        </View>
      )}
      {!event && date && <AppText variant="bodyStrong">{formatPlanDate(date)}</AppText>}
      <PlanTotal
        blockMinutes={blocks.map(({ minutes }) => minutes)}
        targetMinutes={plan.targetMinutes}
        sport={plan.sport}
      />
      <FactList facts={facts} />
    </Card>
  );
}
