import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EventPlanField } from '@/components/calendar/event-plan-field';
import { SeriesFields } from '@/components/calendar/series-fields';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ChipSelect } from '@/components/ui/chip-select';
import { DateField } from '@/components/ui/date-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { EVENT_TYPE_LABELS, EVENT_TYPES } from '@/constants/calendar';
import { useTheme } from '@/context/theme-context';
import type { Team } from '@/contracts/api.gen';
import { formatZoneName } from '@/domain/calendar/describe-event';
import { suggestLocations } from '@/domain/calendar/event-form';
import { matchesDeviceClock, toLocalTime } from '@/domain/calendar/wall-clock';
import type { EventForm } from '@/hooks/calendar/use-event-form';
import { useEvents } from '@/hooks/calendar/use-events';

interface FieldsProps {
  form: EventForm;
  team: Team;
}

export function EventFields({ form, team, isNew }: FieldsProps & { isNew: boolean }): ReactElement {
  const { eventAccents } = useTheme();
  const { control, errors } = form;
  const [type, startsAt, endsAt] = useWatch({ control, name: ['type', 'startsAt', 'endsAt'] });
  const zoneName = matchesDeviceClock(parseISO(startsAt), team.timeZone)
    ? undefined
    : formatZoneName(team.timeZone);

  return (
    <>
      <ChipSelect
        label="Type"
        options={EVENT_TYPES.map((value) => ({
          value,
          label: EVENT_TYPE_LABELS[value],
          accent: eventAccents[value],
        }))}
        value={type}
        onChange={form.setType}
      />
      <FormTextField control={control} name="title" label="Title" returnKeyType="done" />
      <DateField
        label="Starts"
        mode="datetime"
        value={parseISO(startsAt)}
        onChange={(date) => form.setStart(toLocalTime(date))}
        error={errors.startsAt?.message}
      />
      <DateField
        label="Ends"
        mode="datetime"
        value={parseISO(endsAt)}
        onChange={(date) => form.setFields({ endsAt: toLocalTime(date) })}
        hint={zoneName && `Times are in ${zoneName}, where the team is.`}
        error={errors.endsAt?.message}
      />
      {isNew && <SeriesFields form={form} />}
      <LocationField form={form} team={team} />
      <EventPlanField form={form} teamId={team.id} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="When to arrive, what to bring"
        multiline
      />
    </>
  );
}

function LocationField({ form, team }: FieldsProps): ReactElement {
  const location = useWatch({ control: form.control, name: 'location' });
  const suggestions = suggestLocations(useEvents(team.id).data ?? [], location);
  return (
    <View>
      <FormTextField
        control={form.control}
        name="location"
        label="Location (optional)"
        placeholder="Name or address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="location-outline"
              label={suggestion}
              onPress={() => form.setFields({ location: suggestion })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
