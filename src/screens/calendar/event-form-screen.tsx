import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { EventFields } from '@/components/calendar/event-fields';
import { ScopeSelect } from '@/components/calendar/scope-select';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FieldError } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent, Team } from '@/contracts/api.gen';
import { getFirstDay } from '@/domain/calendar/event-days';
import {
  type EventFormValues,
  getEventChanges,
  listSeriesDays,
  toCreateEventBody,
} from '@/domain/calendar/event-form';
import { formatCount } from '@/domain/format-count';
import { useEventForm } from '@/hooks/calendar/use-event-form';
import {
  type EventScope,
  useCreateEvent,
  useUpdateEvent,
} from '@/hooks/calendar/use-event-mutations';
import type { RootStackParams } from '@/types/routes';

interface EventFormScreenProps {
  team: Team;
  /** The event to change. Without it, the form creates one. */
  event?: CalendarEvent;
  defaultValues: EventFormValues;
}

export function EventFormScreen({
  team,
  event,
  defaultValues,
}: EventFormScreenProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const [initialValues] = useState(defaultValues);
  const form = useEventForm(initialValues);
  const createEvent = useCreateEvent(team.id);
  const updateEvent = useUpdateEvent();
  const showToast = useShowToast();
  const [isScopeOpen, setIsScopeOpen] = useState(false);
  const [scope, setScope] = useState<EventScope>('this');
  const { error, isPending, isSuccess } = event ? updateEvent : createEvent;
  const createdDay = createEvent.data && getFirstDay(createEvent.data);

  // An effect, so that the discard guard is off before the screen is removed.
  useEffect(() => {
    if (createdDay) {
      navigation.popTo('Team', {
        teamId: team.id,
        screen: 'Calendar',
        params: { day: createdDay },
      });
    } else if (isSuccess) {
      navigation.goBack();
    }
  }, [createdDay, isSuccess, navigation, team.id]);

  function saveEvent(values: EventFormValues): void {
    setIsScopeOpen(false);

    if (event) {
      const onSuccess = (): void => showToast('Changes saved');
      const changes = getEventChanges(values, initialValues);
      updateEvent.mutate({ event, scope, changes }, { onSuccess });
    } else {
      const subject = values.isWeekly
        ? formatCount(listSeriesDays(values).length, 'event')
        : 'Event';
      createEvent.mutate(toCreateEventBody(values), {
        onSuccess: () => showToast(`${subject} added`),
      });
    }
  }

  function submitForm(values: EventFormValues): void {
    if (event && !form.isDirty) navigation.goBack();
    else if (event?.seriesId) setIsScopeOpen(true);
    else saveEvent(values);
  }

  return (
    <Screen
      title={event ? 'Edit event' : 'New event'}
      subtitle={team.name}
      backIcon="close"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={error} />
          {form.hasSubmitErrors && <FieldError message="Check the marked fields above." />}
          <Button
            label={event ? 'Save changes' : 'Add to calendar'}
            isBusy={isPending}
            onPress={form.handleSubmit(submitForm)}
          />
        </>
      }
    >
      <EventFields form={form} team={team} isNew={!event} />
      <ConfirmSheet
        isOpen={isScopeOpen}
        onClose={() => setIsScopeOpen(false)}
        title="This event repeats"
        message="Choose which events to change. Following events get only the details that you edited."
        confirmLabel="Save"
        cancelLabel="Keep editing"
        isDestructive={false}
        onConfirm={form.handleSubmit(saveEvent)}
      >
        <ScopeSelect value={scope} onChange={setScope} />
      </ConfirmSheet>
      <DiscardGuard
        isActive={form.isDirty && !isSuccess}
        title={event ? undefined : 'Discard this event?'}
      />
    </Screen>
  );
}
