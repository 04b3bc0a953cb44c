import { useState, type ReactElement } from 'react';

import { LinkedPlanRow } from '@/components/calendar/plan-row';
import { PlanPickerSheet } from '@/components/calendar/plan-picker-sheet';
import { ShareOffer } from '@/components/library/share-offer';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { CalendarEvent, Team } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import { useUpdateEvent } from '@/hooks/calendar/use-event-mutations';
import { useEventPlanning } from '@/hooks/plans/use-event-planning';
import { useShowError } from '@/hooks/use-show-error';

interface EventPlanSectionProps {
  event: CalendarEvent;
  team: Team;
  onOpenPlan: (planId: string) => void;
  /** With `sourcePlanId`, the new plan starts as a copy. */
  onCreatePlan: (sourcePlanId?: string) => void;
}

/** The linked plan for those who may read it, or a coach's ways to give a practice one. */
export function EventPlanSection({
  event,
  team,
  onOpenPlan,
  onCreatePlan,
}: EventPlanSectionProps): ReactElement | null {
  const updateEvent = useUpdateEvent();
  const showError = useShowError();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { planId, planTitle } = event;
  const { pendingPlan, previousPlan } = useEventPlanning(event);
  const isCoach = isTeamCoach(team);

  if (planId && planTitle !== null) {
    return (
      <Section title="Plan">
        <RowGroup>
          <LinkedPlanRow planId={planId} planTitle={planTitle} onPress={() => onOpenPlan(planId)} />
        </RowGroup>
        {isCoach && <ShareOffer itemId={planId} teamId={team.id} />}
      </Section>
    );
  }
  if (!isCoach) return null;
  if (planId) {
    return (
      <Section title="Plan">
        <RowGroup>
          <ListRow
            icon="lock-closed-outline"
            title="Not shared yet"
            subtitle="Another coach linked a plan that only they can open."
          />
        </RowGroup>
      </Section>
    );
  }
  if (pendingPlan) {
    const { id, title, isDraft } = pendingPlan;
    return (
      <Section title="Plan">
        <RowGroup>
          <ListRow
            icon={isDraft ? 'pencil-outline' : 'cloud-upload-outline'}
            title={title || 'Your plan'}
            subtitle={isDraft ? 'Draft. Save it to link it to this practice' : 'Waiting to sync'}
            onPress={() => onOpenPlan(id)}
          />
        </RowGroup>
      </Section>
    );
  }
  if (event.type !== 'practice' || event.isCancelled) return null;

  return (
    <Section title="Plan">
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          title="Plan this practice"
          subtitle="Timed blocks with drills and notes"
          onPress={() => onCreatePlan()}
        />
        {previousPlan && (
          <ListRow
            icon="copy-outline"
            title="Start from the last one"
            subtitle={`A copy of “${previousPlan.title}”`}
            onPress={() => onCreatePlan(previousPlan.id)}
          />
        )}
        <ListRow
          icon="link-outline"
          title="Link a plan"
          subtitle="From your library or the team’s"
          isDisabled={updateEvent.isPending}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <PlanPickerSheet
        teamId={team.id}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(pickedPlanId) =>
          updateEvent.mutate(
            { event, scope: 'this', changes: { planId: pickedPlanId } },
            { onError: showError },
          )
        }
      />
    </Section>
  );
}
