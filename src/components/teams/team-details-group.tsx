import { useState, type ReactElement } from 'react';

import { SportTile } from '@/components/teams/sport-tile';
import { TeamDetailsForm } from '@/components/teams/team-details-form';
import { TimeZonePicker } from '@/components/teams/time-zone-picker';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useShowToast } from '@/context/toast-context';
import type { Team } from '@/contracts/api.gen';
import { describeTeam } from '@/domain/teams/describe-team';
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
      <RowGroup>
        <ListRow
          leading={<SportTile sport={team.sport} />}
          title={team.name}
          subtitle={describeTeam(team)}
          onPress={canEdit ? () => setOpenSheet('details') : undefined}
        />
        <ListRow
          icon="globe-outline"
          title="Time zone"
          value={getTimeZoneCity(team.timeZone)}
          onPress={canEdit ? () => setOpenSheet('timeZone') : undefined}
        />
      </RowGroup>
      <Sheet isOpen={openSheet === 'details'} onClose={closeSheet} title="Name and level">
        <TeamDetailsForm team={team} onSaved={handleSaved} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'timeZone'}
        onClose={closeSheet}
        title="Time zone"
        subtitle="The calendar shows its times in this zone"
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
