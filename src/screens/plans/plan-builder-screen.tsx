import { type ReactElement, useEffect } from 'react';

import { PlanBuilderView } from '@/components/plans/builder/plan-builder-view';
import { SportSelect } from '@/components/teams/sport-select';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAdapters, useServices } from '@/context/services-context';
import type { Plan, Sport } from '@/contracts/api.gen';
import { createPlanBody } from '@/domain/plans/plan-body';
import { useItemEditor } from '@/hooks/library/use-item-editor';
import { usePlan } from '@/hooks/plans/use-plan';
import { usePlanEvent } from '@/hooks/plans/use-plan-event';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { useTeams } from '@/hooks/teams/use-teams';
import type { QueryState } from '@/types/query-state';
import type { RootScreenProps } from '@/types/routes';

type ScreenProps = RootScreenProps<'PlanBuilder'>;
type LoaderProps = ScreenProps & { sport?: Sport; source?: Plan };

interface PendingPlanProps {
  title: string;
  query: QueryState<unknown>;
  onClose: () => void;
}

function PendingPlan({ title, query, onClose }: PendingPlanProps): ReactElement {
  return (
    <Screen title={title} backIcon="close" onBack={onClose}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={5} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function PlanLoader({ navigation, route, sport = 'hockey', source }: LoaderProps): ReactElement {
  const { itemId, newPlanEvent, firstDrill } = route.params;
  const { createUuid } = useAdapters();
  const { planLinks } = useServices();
  const itemEditor = useItemEditor({
    itemType: 'plan',
    itemId,
    createBody: () =>
      createPlanBody({
        sport,
        firstBlockId: createUuid(),
        event: newPlanEvent,
        source,
        firstDrill,
      }),
  });
  const planId = itemEditor.itemId;
  const event = usePlanEvent(planId) ?? newPlanEvent;

  // Requested before the first save, so that a draft that is finished later is still linked.
  useEffect(() => {
    if (newPlanEvent) void planLinks.requestLink(planId, newPlanEvent);
  }, [planLinks, planId, newPlanEvent]);

  function leaveAfterSave(): void {
    if (itemEditor.isNew && !newPlanEvent) navigation.replace('ItemDetail', { itemId: planId });
    else navigation.goBack();
  }

  if (!itemEditor.query.data) {
    return <PendingPlan title="Edit plan" query={itemEditor.query} onClose={navigation.goBack} />;
  }
  return (
    <PlanBuilderView
      initialBody={itemEditor.query.data}
      itemEditor={itemEditor}
      event={event}
      onSaved={leaveAfterSave}
      onClose={navigation.goBack}
    />
  );
}

function CopyLoader({ sourceId, ...props }: LoaderProps & { sourceId: string }): ReactElement {
  const query = usePlan(sourceId);
  if (query.data)
    return <PlanLoader {...props} sport={props.sport ?? query.data.sport} source={query.data} />;
  return <PendingPlan title="New plan" query={query} onClose={props.navigation.goBack} />;
}

export function PlanBuilderScreen(props: ScreenProps): ReactElement {
  const { navigation, route } = props;
  const { itemId, sport: chosenSport, newPlanEvent, sourcePlanId } = route.params;
  const eventTeam = useTeams().data?.find(({ id }) => id === newPlanEvent?.teamId);
  const currentTeam = useCurrentTeam();
  const sport = chosenSport ?? (eventTeam ?? currentTeam)?.sport;

  if (sourcePlanId) return <CopyLoader {...props} sport={sport} sourceId={sourcePlanId} />;
  if (itemId || sport) return <PlanLoader {...props} sport={sport} />;
  return (
    <Screen title="New plan" subtitle="Pick a sport" backIcon="close" onBack={navigation.goBack}>
      <SportSelect
        value={undefined}
        onChange={(pickedSport) => navigation.setParams({ sport: pickedSport })}
      />
    </Screen>
  );
}
