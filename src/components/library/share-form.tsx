import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { useShowToast } from '@/context/toast-context';
import type { Item, ItemSharing, TeamSharing } from '@/contracts/api.gen';
import { formatCount } from '@/domain/library/item-labels';
import {
  describeShareConsequences,
  getTeamAudience,
  type TeamAudience,
} from '@/domain/library/share-consequences';
import { useChangeShare } from '@/hooks/library/use-item-sharing';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { getErrorMessage } from '@/services/api/error-messages';

const AUDIENCE_TEXTS: Record<TeamAudience, { status: string; action: string }> = {
  staff: { status: 'Shared with staff', action: 'Share with staff' },
  team: { status: 'Shared with the whole team', action: 'Share with the whole team' },
  none: { status: 'Not shared', action: 'Stop sharing' },
};

interface ShareFormProps {
  item: Item;
  sharing: ItemSharing;
  initialTeamId: string | undefined;
  onDone: () => void;
}

export function ShareForm({
  item,
  sharing: { teams },
  initialTeamId,
  onDone,
}: ShareFormProps): ReactElement {
  const currentTeam = useCurrentTeam();
  const [teamId, setTeamId] = useState(initialTeamId);
  const teamsOfSport = teams.filter(({ sport }) => sport === item.sport);
  const team =
    teams.find((candidate) => candidate.teamId === teamId) ??
    teamsOfSport.find((candidate) => candidate.teamId === currentTeam?.id) ??
    teamsOfSport[0] ??
    teams[0];

  if (!team) {
    return (
      <EmptyView
        icon="people-outline"
        title="No team to share with"
        message="Create a team, or join one as staff, and share this with its coaches and players."
      />
    );
  }
  return (
    <>
      <RowGroup title="Team">
        {teams.map((option) => (
          <ListRow
            key={option.teamId}
            title={option.teamName}
            subtitle={AUDIENCE_TEXTS[getTeamAudience(option)].status}
            {...(teams.length > 1 && {
              isSelected: option === team,
              onPress: () => setTeamId(option.teamId),
            })}
          />
        ))}
      </RowGroup>
      <AudienceForm key={team.teamId} item={item} team={team} onDone={onDone} />
    </>
  );
}

function AudienceForm({
  item,
  team,
  onDone,
}: Pick<ShareFormProps, 'item' | 'onDone'> & { team: TeamSharing }): ReactElement {
  const showToast = useShowToast();
  const changeShare = useChangeShare();
  const currentAudience = getTeamAudience(team);
  const [audience, setAudience] = useState(
    currentAudience === 'none' ? 'staff' : (currentAudience as TeamAudience),
  );
  const coaches = `${team.coachCount} ${team.coachCount === 1 ? 'coach' : 'coaches'}`;

  function submit(): void {
    const onSuccess = (): void => {
      showToast(
        audience === 'none'
          ? `No longer shared with ${team.teamName}`
          : `Shared with ${team.teamName}`,
      );
      onDone();
    };
    if (audience !== 'none') {
      const save = { itemType: item.itemType, itemId: item.id, teamId: team.teamId, audience };
      changeShare.mutate({ save }, { onSuccess });
    } else if (team.share) {
      changeShare.mutate({ removeShareId: team.share.id }, { onSuccess });
    }
  }

  function renderOption(option: TeamAudience, title: string, subtitle?: string): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        isSelected={option === audience}
        onPress={() => setAudience(option)}
      />
    );
  }

  return (
    <>
      <RowGroup title="Who can see it">
        {renderOption('staff', 'Staff only', coaches)}
        {renderOption(
          'team',
          'Whole team',
          `${coaches} and ${formatCount(team.playerCount, 'player')}`,
        )}
        {team.share && renderOption('none', 'Nobody on this team')}
      </RowGroup>
      <Notice
        icon={audience === 'none' ? 'eye-off' : 'eye'}
        message={describeShareConsequences(team, audience).join(' ')}
      />
      {changeShare.error && <Notice tone="error" message={getErrorMessage(changeShare.error)} />}
      {audience === currentAudience ? (
        <Button label="Done" variant="secondary" onPress={onDone} />
      ) : (
        <Button
          label={AUDIENCE_TEXTS[audience].action}
          variant={audience === 'none' ? 'destructive' : 'primary'}
          isBusy={changeShare.isPending}
          onPress={submit}
        />
      )}
    </>
  );
}
