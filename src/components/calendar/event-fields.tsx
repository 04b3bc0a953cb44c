import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { EventPlanField } from '@/components/calendar/event-plan-field';
import { EventTypeSelect } from '@/components/calendar/event-type-select';
import { ScheduleFields } from '@/components/calendar/schedule-fields';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { FormTextField } from '@/components/ui/form-text-field';
import type { Team } from '@/contracts/api.gen';
import { suggestLocations } from '@/domain/calendar/event-form';
import type { EventForm } from '@/hooks/calendar/use-event-form';
import { useEvents } from '@/hooks/calendar/use-events';

interface FieldsProps {
  form: EventForm;
  team: Team;
}

export function EventFields({ form, team, isNew }: FieldsProps & { isNew: boolean }): ReactElement {
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  return (
    <>
      <EventTypeSelect value={type} onChange={form.setType} />
      <FormTextField control={control} name="title" label="Title" returnKeyType="done" />
      <ScheduleFields form={form} timeZone={team.timeZone} canRepeat={isNew} />
      <LocationField form={form} team={team} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="When to arrive, what to bring"
        multiline
        style={styles.notes}
      />
      <EventPlanField form={form} teamId={team.id} />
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

// One line, which grows with its text.
const styles = StyleSheet.create({ notes: { minHeight: 48 } });
