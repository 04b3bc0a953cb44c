import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { TeamOwnershipGroup } from '@/components/teams/team-ownership-group';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { DELETE_CONFIRMATION_WORD, deleteConfirmationSchema } from '@/domain/account/account-forms';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useDeleteAccount } from '@/hooks/account/use-profile-mutations';
import { useTeams } from '@/hooks/teams/use-teams';
import type { RootScreenProps } from '@/types/routes';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const user = useCurrentUser();
  const teamsQuery = useTeams();
  const deleteAccount = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteConfirmationSchema),
    defaultValues: { confirmation: '' },
  });
  const blockingTeams =
    teamsQuery.data?.filter(({ role, memberCount }) => role === 'owner' && memberCount > 1) ?? [];
  const canDelete = teamsQuery.data !== undefined && blockingTeams.length === 0;

  return (
    <Screen
      title="Delete account"
      subtitle={user.email}
      onBack={navigation.goBack}
      footer={
        canDelete && (
          <>
            <ErrorNotice error={deleteAccount.error} />
            <Button
              label="Delete my account"
              variant="destructive"
              isBusy={deleteAccount.isPending}
              onPress={handleSubmit(() => deleteAccount.mutate())}
            />
          </>
        )
      }
    >
      <QueryView query={teamsQuery}>
        {() =>
          canDelete ? (
            <>
              <DeletionSummary isCoach={user.role === 'coach'} />
              <FormTextField
                control={control}
                name="confirmation"
                label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
                hint="This can’t be undone."
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
              />
            </>
          ) : (
            <>
              <Notice
                tone="warning"
                title="First, hand over your teams"
                message="Other people rely on the teams you own. Transfer each one to another coach, or delete it."
              />
              {blockingTeams.map((team) => (
                <TeamOwnershipGroup key={team.id} team={team} title={team.name} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function DeletionSummary({ isCoach }: { isCoach: boolean }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="trash-outline"
        isDestructive
        title="Deleted for good"
        subtitle={
          isCoach
            ? 'Your profile, passkeys and memberships, teams where you’re the only member, and all your drills, plans and video, including those shared with a team.'
            : 'Your profile, passkeys and team memberships, and anything you created.'
        }
      />
      <ListRow
        icon="person-outline"
        title="Kept as “Deleted user”"
        subtitle={
          isCoach
            ? 'Your chat messages, and copies of your items that others already hold, with their video.'
            : 'Your chat messages.'
        }
      />
    </RowGroup>
  );
}
