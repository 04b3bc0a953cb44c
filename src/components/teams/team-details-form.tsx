import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { TeamFields } from '@/components/teams/team-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useFormSheetGuard } from '@/components/ui/form-sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { Team } from '@/contracts/api.gen';
import { teamFormSchema } from '@/domain/teams/team-forms';
import { useUpdateTeam } from '@/hooks/teams/use-team-mutations';

export function TeamDetailsForm({
  team,
  onSaved,
}: {
  team: Team;
  onSaved: () => void;
}): ReactElement {
  const updateTeam = useUpdateTeam(team);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(teamFormSchema),
    defaultValues: { name: team.name, sport: team.sport, level: team.level },
  });
  useFormSheetGuard(formState.isDirty);
  return (
    <>
      <TeamFields control={control} />
      <SheetFooter>
        <ErrorNotice error={updateTeam.error} />
        <Button
          label="Save"
          isBusy={updateTeam.isPending}
          onPress={handleSubmit(({ name, level }) =>
            updateTeam.mutate({ name, level }, { onSuccess: onSaved }),
          )}
        />
      </SheetFooter>
    </>
  );
}
