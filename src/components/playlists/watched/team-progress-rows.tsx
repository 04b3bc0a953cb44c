import type { ReactNode } from 'react';

import { Section } from '@/components/ui/section';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { describeTeamProgress } from '@/domain/playlists/describe-playlist';
import { usePlaylistProgress } from '@/hooks/playlists/use-playlist-progress';

interface TeamProgressRowsProps {
  playlistId: string;
  onPress: (teamId: string) => void;
}

export function TeamProgressRows({ playlistId, onPress }: TeamProgressRowsProps): ReactNode {
  const { data, isError, refetch } = usePlaylistProgress(playlistId);
  if (!data && !isError) return null;
  return (
    <Section title="Who’s watched">
      <RowGroup>
        {!data && (
          <ListRow
            icon="refresh"
            title="Couldn’t load this"
            subtitle="Tap to retry"
            trailing={null}
            onPress={() => void refetch()}
          />
        )}
        {data?.teams.length === 0 && (
          <ListRow
            icon="eye-outline"
            title="Not shared with players"
            subtitle="Share it with the whole team to see who watches."
          />
        )}
        {data?.teams.map((team) => (
          <ListRow
            key={team.teamId}
            icon="eye-outline"
            title={team.teamName}
            subtitle={describeTeamProgress(team)}
            onPress={() => onPress(team.teamId)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
