import { type ReactElement, useState } from 'react';

import { PublishForm } from '@/components/discover/publish-form';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { useShowToast } from '@/context/toast-context';
import type { Item, ItemSharing, PublicSharing, TeamSharing } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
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

type Choice = TeamAudience | 'public';

interface ShareFormProps {
  item: Item;
  sharing: ItemSharing;
  initialTeamId: string | undefined;
  initialAudience: TeamAudience | undefined;
  onDone: () => void;
}

function getDefaultChoice(team: TeamSharing | undefined, discover: PublicSharing | null): Choice {
  if (team?.share) return getTeamAudience(team);
  return team && !discover?.share ? 'staff' : 'public';
}

export function ShareForm({
  item,
  sharing: { teams, discover },
  initialTeamId,
  initialAudience,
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
  const [choice, setChoice] = useState(initialAudience ?? getDefaultChoice(team, discover));
  const coaches = `${team?.coachCount} ${team?.coachCount === 1 ? 'coach' : 'coaches'}`;

  function selectTeam(option: TeamSharing): void {
    setTeamId(option.teamId);
    setChoice(getDefaultChoice(option, null));
  }

  function renderOption(option: Choice, title: string, subtitle?: string): ReactElement {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        isSelected={option === choice}
        onPress={() => setChoice(option)}
      />
    );
  }

  return (
    <>
      {team && choice !== 'public' && (
        <RowGroup title="Team">
          {teams.map((option) => (
            <ListRow
              key={option.teamId}
              title={option.teamName}
              subtitle={AUDIENCE_TEXTS[getTeamAudience(option)].status}
              {...(teams.length > 1 && {
                isSelected: option === team,
                onPress: () => selectTeam(option),
              })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup
        title="Who can see it"
        footnote={
          team
            ? undefined
            : 'Create a team, or join one as staff, to share this with its coaches and players.'
        }
      >
        {team && renderOption('staff', 'Staff only', coaches)}
        {team &&
          renderOption(
            'team',
            'Whole team',
            `${coaches} and ${formatCount(team.playerCount, 'player')}`,
          )}
        {discover &&
          renderOption(
            'public',
            'Publish to Discover',
            discover.share ? 'Published' : 'Every coach on Drillside',
          )}
        {team?.share && renderOption('none', 'Nobody on this team')}
      </RowGroup>
      {choice === 'public'
        ? discover && (
            <PublishForm
              item={item}
              sharing={discover}
              defaultLevel={team?.level}
              onDone={onDone}
            />
          )
        : team && (
            <TeamShareForm
              key={team.teamId}
              item={item}
              team={team}
              audience={choice}
              onDone={onDone}
            />
          )}
    </>
  );
}

interface TeamShareFormProps extends Pick<ShareFormProps, 'item' | 'onDone'> {
  team: TeamSharing;
  audience: TeamAudience;
}

function TeamShareForm({ item, team, audience, onDone }: TeamShareFormProps): ReactElement {
  const showToast = useShowToast();
  const changeShare = useChangeShare();
  const currentAudience = getTeamAudience(team);

  function submitForm(): void {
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

  return (
    <>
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
          onPress={submitForm}
        />
      )}
    </>
  );
}
