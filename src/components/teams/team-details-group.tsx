import { useState, type ReactElement } from 'react';

import { TeamDetailsForm } from '@/components/teams/team-details-form';
import { TimeZonePicker } from '@/components/teams/time-zone-picker';
import { FormSheet } from '@/components/ui/form-sheet';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useShowToast } from '@/context/toast-context';
import type { Team } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import { getTimeZoneCity } from '@/domain/teams/time-zones';
import { useUpdateTeam } from '@/hooks/teams/use-team-mutations';
import { useShowError } from '@/hooks/use-show-error';

export function TeamDetailsGroup({ team }: { team: Team }): ReactElement {
  const updateTeam = useUpdateTeam(team);
  const showToast = useShowToast();
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<'details' | 'timeZone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canEdit = isTeamCoach(team);

  function handleSaved(): void {
    closeSheet();
    showToast('Team saved');
  }

  return (
    <>
      <RowGroup title="Team">
        {canEdit && (
          <ListRow
            icon="create-outline"
            title="Name and level"
            onPress={() => setOpenSheet('details')}
          />
        )}
        <ListRow
          icon="globe-outline"
          title="Time zone"
          value={getTimeZoneCity(team.timeZone)}
          onPress={canEdit ? () => setOpenSheet('timeZone') : undefined}
        />
      </RowGroup>
      <FormSheet isOpen={openSheet === 'details'} onClose={closeSheet} title="Name and level">
        <TeamDetailsForm team={team} onSaved={handleSaved} />
      </FormSheet>
      <Sheet
        isOpen={openSheet === 'timeZone'}
        onClose={closeSheet}
        title="Time zone"
        subtitle="Used for the calendar’s times"
        height="full"
      >
        <TimeZonePicker
          value={team.timeZone}
          onChange={(timeZone) =>
            updateTeam.mutate({ timeZone }, { onSuccess: handleSaved, onError: showError })
          }
        />
      </Sheet>
    </>
  );
}
