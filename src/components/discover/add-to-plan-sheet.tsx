import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADDING_BADGE } from '@/components/library/item-card';
import { ItemCardList } from '@/components/library/item-card-list';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup, RowGroupTitle } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SPORT_LABELS } from '@/constants/teams';
import { SCREEN_GUTTER } from '@/constants/theme';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent, Item } from '@/contracts/api.gen';
import { hasEnded } from '@/domain/calendar/event-days';
import { formatEventStart, type PlanChoice } from '@/domain/discover/plan-choices';
import { isTeamCoach } from '@/domain/teams/roles';
import { useAddToPlan } from '@/hooks/discover/use-add-to-plan';
import { usePlanChoices } from '@/hooks/discover/use-plan-choices';
import { useSaveCopy } from '@/hooks/discover/use-save-copy';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { useHub } from '@/hooks/teams/use-hub';
import { useTeams } from '@/hooks/teams/use-teams';
import { useNow } from '@/hooks/use-now';

interface PlanChooserProps {
  /** A published drill or system. */
  drawing: Item;
  onClose: () => void;
  onOpenPlan: (planId: string) => void;
  /** Receives the user's copy of `drawing`, and the event that the plan is for. */
  onNewPlan: (copy: Item, event?: CalendarEvent) => void;
}

export function AddToPlanSheet({
  isOpen,
  ...chooserProps
}: PlanChooserProps & { isOpen: boolean }): ReactElement {
  const { drawing, onClose } = chooserProps;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add to plan"
      subtitle={drawing.title}
      height="full"
    >
      <PlanChooser {...chooserProps} />
    </Sheet>
  );
}

function PlanChooser({ drawing, onClose, onOpenPlan, onNewPlan }: PlanChooserProps): ReactElement {
  const showToast = useShowToast();
  const team = [useCurrentTeam(), ...(useTeams().data ?? [])].find(
    (candidate) => candidate?.sport === drawing.sport && isTeamCoach(candidate),
  );
  const plans = usePlanChoices(drawing.sport, team?.id);
  const saveCopy = useSaveCopy();
  const addToPlan = useAddToPlan(drawing.id);
  const isBusy = saveCopy.isPending || addToPlan.isPending;

  function startPlan(event?: CalendarEvent): void {
    addToPlan.reset();
    saveCopy.mutate(drawing.id, {
      onSuccess(copy) {
        onClose();
        onNewPlan(copy, event);
      },
    });
  }

  function choosePlan({ id, title }: PlanChoice): void {
    // The cards remain during the closing animation.
    if (isBusy || addToPlan.isSuccess) return;
    saveCopy.reset();
    addToPlan.mutate(id, {
      onSuccess({ isDraft }) {
        onClose();
        showToast(`Added to ${isDraft ? 'your draft of ' : ''}“${title}”`, {
          action: { label: 'Open', onPress: () => onOpenPlan(id) },
        });
      },
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="add" title="New plan" isDisabled={isBusy} onPress={() => startPlan()} />
      </RowGroup>
      {team && <UnplannedPracticeRow teamId={team.id} isDisabled={isBusy} onPress={startPlan} />}
      <ErrorNotice error={addToPlan.error ?? saveCopy.error} />
      <View style={styles.plans}>
        {plans.data?.length !== 0 && <RowGroupTitle title="Your plans" />}
        <View style={styles.list}>
          <ItemCardList
            list={plans}
            onPressItem={choosePlan}
            getFootnote={({ nextEvent }) =>
              nextEvent ? formatEventStart(nextEvent) : 'No upcoming practice'
            }
            getBadge={({ id }) =>
              addToPlan.isPending && id === addToPlan.variables ? ADDING_BADGE : undefined
            }
            emptyView={
              <EmptyView
                icon="clipboard-outline"
                title={`No ${SPORT_LABELS[drawing.sport].toLowerCase()} plans yet`}
                message="Start a new plan, and this becomes its first block."
              />
            }
          />
        </View>
      </View>
    </>
  );
}

interface UnplannedPracticeRowProps {
  teamId: string;
  isDisabled: boolean;
  onPress: (event: CalendarEvent) => void;
}

/** Offers a new plan for the team's next practice, unless that has one. */
function UnplannedPracticeRow({
  teamId,
  isDisabled,
  onPress,
}: UnplannedPracticeRowProps): ReactElement | null {
  const now = useNow();
  // A cached Hub may be days old.
  const practice = useHub(teamId).data?.upcomingEvents.find(
    (event) => event.type === 'practice' && !hasEnded(event, now),
  );
  if (!practice || practice.planId) return null;
  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        title="New plan for the next practice"
        subtitle={formatEventStart(practice)}
        isDisabled={isDisabled}
        onPress={() => onPress(practice)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  plans: { flex: 1 },
  list: { flex: 1, marginHorizontal: -SCREEN_GUTTER },
});
