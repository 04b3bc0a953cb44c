import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { CalendarEvent } from '@/contracts/api.gen';
import { useEventPlanning } from '@/hooks/plans/use-event-planning';

/** What a coach can do about an event that has no plan yet. */
export function PlanEventActions({ event }: { event: CalendarEvent }): ReactElement {
  const navigation = useNavigation();
  const { pendingPlan, previousPlan } = useEventPlanning(event);

  if (pendingPlan) {
    const { id: itemId, title, isDraft } = pendingPlan;
    return (
      <RowGroup>
        <ListRow
          icon={isDraft ? 'pencil-outline' : 'cloud-upload-outline'}
          title={title || 'Your plan'}
          subtitle={isDraft ? 'Draft. Save it to link it to this event' : 'Waiting to sync'}
          onPress={() => navigation.navigate(isDraft ? 'PlanBuilder' : 'ItemDetail', { itemId })}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-outline"
        title={`Plan this ${event.type === 'other' ? 'event' : event.type}`}
        subtitle="Timed blocks with drills and notes"
        onPress={() => navigation.navigate('PlanBuilder', { newPlanEvent: event })}
      />
      {previousPlan && event.type === 'practice' && (
        <ListRow
          icon="copy-outline"
          title="Start from the last one"
          subtitle={`A copy of “${previousPlan.title}”`}
          onPress={() =>
            navigation.navigate('PlanBuilder', {
              newPlanEvent: event,
              sourcePlanId: previousPlan.id,
            })
          }
        />
      )}
    </RowGroup>
  );
}
