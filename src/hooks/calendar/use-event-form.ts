import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { EVENT_TYPE_LABELS } from '@/constants/calendar';
import type { EventType } from '@/contracts/api.gen';
import {
  eventFormSchema,
  type EventFormValues,
  getSeriesDefaults,
} from '@/domain/calendar/event-form';
import { countMinutes, getDay, shiftLocalTime } from '@/domain/calendar/wall-clock';

export interface EventForm extends Pick<
  UseFormReturn<EventFormValues>,
  'control' | 'handleSubmit'
> {
  isDirty: boolean;
  hasSubmitErrors: boolean;
  errors: UseFormReturn<EventFormValues>['formState']['errors'];
  /** Sets several fields and validates all of them, since the rules span fields. */
  setFields: (changes: Partial<EventFormValues>) => void;
  /** Also renames an event whose title is only the name of its type. */
  setType: (type: EventType) => void;
  /** Also moves the end, to keep the duration, and a series that is not yet switched on. */
  setStart: (startsAt: string) => void;
}

function getDefaultTitle(type: EventType): string {
  return type === 'other' ? '' : EVENT_TYPE_LABELS[type];
}

export function useEventForm(defaultValues: EventFormValues): EventForm {
  const { control, handleSubmit, formState, getValues, setValues, trigger } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues,
  });

  function setFields(changes: Partial<EventFormValues>): void {
    setValues(changes, { shouldDirty: true });
    void trigger(formState.isSubmitted ? undefined : ['startsAt', 'endsAt', 'weekdays', 'until']);
  }

  return {
    control,
    handleSubmit,
    isDirty: formState.isDirty,
    hasSubmitErrors: formState.isSubmitted && Object.keys(formState.errors).length > 0,
    errors: formState.errors,
    setFields,
    setType(type) {
      const previous = getValues();
      const hasDefaultTitle = previous.title === getDefaultTitle(previous.type);
      setFields(hasDefaultTitle ? { type, title: getDefaultTitle(type) } : { type });
    },
    setStart(startsAt) {
      const previous = getValues();
      const durationMinutes = countMinutes(previous.startsAt, previous.endsAt);
      setFields({
        startsAt,
        // With an end before the start, the user is moving the start to correct that.
        ...(durationMinutes > 0 && { endsAt: shiftLocalTime(startsAt, durationMinutes) }),
        ...(!previous.isWeekly && getSeriesDefaults(getDay(startsAt))),
      });
    },
  };
}
