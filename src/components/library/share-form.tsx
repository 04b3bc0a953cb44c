import { type ReactElement, useState } from 'react';

import { PublishForm } from '@/components/discover/publish-form';
import { TeamShareForm } from '@/components/library/team-share-form';
import { ChipSelect } from '@/components/ui/chip-select';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Item, ItemSharing, TeamSharing } from '@/contracts/api.gen';
import { findDefaultTeam, getDefaultChoice, type ShareChoice } from '@/domain/library/share-choice';
import { describeAudience, type TeamAudience } from '@/domain/library/share-consequences';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';

const NO_TEAM_FOOTNOTE =
  'Create a team, or join one as staff, to share this with its coaches and players.';

const CHOICES = {
  staff: { title: 'Staff only', icon: 'lock-closed-outline' },
  team: { title: 'Whole team', icon: 'people-outline' },
  public: { title: 'Publish to Discover', icon: 'compass-outline' },
} as const satisfies Record<string, { title: string; icon: IconName }>;

interface ShareFormProps {
  item: Item;
  sharing: ItemSharing;
  initialTeamId: string | undefined;
  initialAudience: TeamAudience | undefined;
  onDone: () => void;
}

/** The three audiences, above the form of the selected one. */
export function ShareForm({
  item,
  sharing: { teams, discover },
  initialTeamId,
  initialAudience,
  onDone,
}: ShareFormProps): ReactElement {
  const currentTeamId = useCurrentTeam()?.id;
  const [teamId, setTeamId] = useState(initialTeamId);
  const team =
    teams.find((candidate) => candidate.teamId === teamId) ??
    findDefaultTeam(teams, item.sport, currentTeamId);
  const [choice, setChoice] = useState<ShareChoice>(
    (team && initialAudience) ?? getDefaultChoice(team, discover),
  );

  function selectTeam(selectedId: string): void {
    setTeamId(selectedId);
    setChoice(
      getDefaultChoice(
        teams.find((candidate) => candidate.teamId === selectedId),
        null,
      ),
    );
  }

  function renderChoice(
    option: keyof typeof CHOICES,
    subtitle: string,
    isShared: boolean,
  ): ReactElement {
    const { title, icon } = CHOICES[option];
    return (
      <ListRow
        leading={<IconTile icon={icon} tone={isShared ? 'success' : 'neutral'} />}
        title={title}
        subtitle={subtitle}
        isSelected={option === choice}
        onPress={() => setChoice(option)}
      />
    );
  }

  function renderTeamChoice(sharing: TeamSharing, audience: 'staff' | 'team'): ReactElement {
    const isShared = sharing.share?.audience === audience;
    return renderChoice(
      audience,
      isShared ? 'Shared' : describeAudience(sharing, audience),
      isShared,
    );
  }

  return (
    <>
      {teams.length > 1 && choice !== 'public' && (
        <ChipSelect
          label="Team"
          isLabelHidden
          options={teams.map((option) => ({
            value: option.teamId,
            label: option.teamName,
            icon: option.share ? 'eye' : undefined,
            accessibilityLabel: `${option.teamName}, ${option.share ? 'shared' : 'not shared'}`,
          }))}
          value={team?.teamId}
          onChange={selectTeam}
        />
      )}
      <RowGroup footnote={team ? undefined : NO_TEAM_FOOTNOTE}>
        {team && renderTeamChoice(team, 'staff')}
        {team && renderTeamChoice(team, 'team')}
        {discover &&
          renderChoice(
            'public',
            discover.share ? 'Published' : 'Every coach on Drillside',
            discover.share !== null,
          )}
      </RowGroup>
      {choice === 'public' && discover && (
        <PublishForm item={item} sharing={discover} defaultLevel={team?.level} onDone={onDone} />
      )}
      {choice !== 'public' && team && (
        <TeamShareForm
          key={team.teamId}
          item={item}
          team={team}
          audience={choice}
          onChangeAudience={setChoice}
          onDone={onDone}
        />
      )}
    </>
  );
}
