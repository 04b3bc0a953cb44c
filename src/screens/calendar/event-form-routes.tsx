import { useState, type ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { createNewEventValues, toEventValues } from '@/domain/calendar/event-form';
import { getDayInZone } from '@/domain/calendar/wall-clock';
import { useTeamEvent } from '@/hooks/calendar/use-team-event';
import { useTeam } from '@/hooks/teams/use-team';
import { EventFormScreen } from '@/screens/calendar/event-form-screen';
import type { QueryState } from '@/types/query-state';
import type { RootScreenProps } from '@/types/routes';

interface FormLoaderProps<Data> {
  query: QueryState<Data>;
  onClose: () => void;
  children: (data: Data) => ReactElement;
}

/** Once shown, the form keeps its typed input even if the event or team becomes unavailable. */
function FormLoader<Data>({ query, onClose, children }: FormLoaderProps<Data>): ReactElement {
  const [firstData, setFirstData] = useState(query.data);
  if (query.data && !firstData) setFirstData(query.data);
  if (firstData) return children(query.data ?? firstData);
  return (
    <Screen title="Event" backIcon="close" onBack={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function NewEventRoute({ navigation, route }: RootScreenProps<'NewEvent'>): ReactElement {
  const { teamId, day } = route.params;
  return (
    <FormLoader query={useTeam(teamId)} onClose={navigation.goBack}>
      {(team) => (
        <EventFormScreen
          team={team}
          defaultValues={createNewEventValues(day ?? getDayInZone(new Date(), team.timeZone))}
        />
      )}
    </FormLoader>
  );
}

export function EditEventRoute({ navigation, route }: RootScreenProps<'EditEvent'>): ReactElement {
  const { teamId, eventId, isCopy } = route.params;
  return (
    <FormLoader query={useTeamEvent(teamId, eventId)} onClose={navigation.goBack}>
      {({ team, event }) => (
        <EventFormScreen
          team={team}
          event={isCopy ? undefined : event}
          defaultValues={toEventValues(event)}
        />
      )}
    </FormLoader>
  );
}
