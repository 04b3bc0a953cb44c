import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { SportSelect } from '@/components/teams/sport-select';
import { TeamFields } from '@/components/teams/team-fields';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { teamFormSchema } from '@/domain/teams/team-forms';
import { useCreateTeam } from '@/hooks/teams/use-create-team';
import type { RootScreenProps } from '@/types/routes';

export function CreateTeamScreen({ navigation }: RootScreenProps<'CreateTeam'>): ReactElement {
  const createTeam = useCreateTeam();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(teamFormSchema),
    defaultValues: { name: '', level: 'youth' },
  });
  const sport = useController({ control, name: 'sport' });
  const createdTeamId = createTeam.data?.id;

  // An effect, so that the discard guard is off before the screen is removed.
  useEffect(() => {
    if (createdTeamId) navigation.popTo('Team', { teamId: createdTeamId, screen: 'Hub' });
  }, [createdTeamId, navigation]);

  return (
    <Screen
      title="Create a team"
      subtitle="Then invite your players"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={createTeam.error} />
          <Button
            label="Create team"
            isBusy={createTeam.isPending}
            onPress={handleSubmit((form) => createTeam.mutate(form))}
          />
        </>
      }
    >
      <TeamFields hasAutoFocus control={control}>
        <SportSelect
          value={sport.field.value}
          onChange={sport.field.onChange}
          hint="A team’s sport can’t be changed later."
          error={sport.fieldState.error?.message}
        />
      </TeamFields>
      <DiscardGuard
        isActive={Boolean(formState.dirtyFields.name) && !createdTeamId}
        title="Discard this team?"
      />
    </Screen>
  );
}
