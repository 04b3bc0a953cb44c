import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { useShowToast } from '@/context/toast-context';
import type { Team } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import type { VideoEntry } from '@/domain/video/video-entry';
import { useTeams } from '@/hooks/teams/use-teams';
import { useUpdateVideo } from '@/hooks/video/use-video-mutations';
import { getErrorMessage } from '@/services/api/error-messages';

interface VideoAccessSheetProps {
  video: VideoEntry;
  isOpen: boolean;
  onClose: () => void;
}

export function VideoAccessSheet({ video, isOpen, onClose }: VideoAccessSheetProps): ReactElement {
  const showToast = useShowToast();
  const { mutate } = useUpdateVideo(video.id);
  const teams = useTeams().data?.filter(isTeamCoach) ?? [];

  function selectTeam(team: Team | null): void {
    mutate(
      { teamId: team?.id ?? null },
      {
        onSuccess: () =>
          showToast(team ? `Shared with ${team.name} coaches` : 'Only you can see this video'),
        onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
      },
    );
  }

  return (
    <ActionMenu
      isOpen={isOpen}
      onClose={onClose}
      title="Share with coaches"
      subtitle={
        teams.length > 0
          ? 'They can watch all of it and cut their own clips. Players never see it.'
          : 'Create or join a team to share video with its coaches.'
      }
      actions={[
        {
          label: 'Only me',
          icon: 'lock-closed-outline',
          isSelected: !teams.some(({ id }) => id === video.teamId),
          onPress: () => selectTeam(null),
        },
        ...teams.map((team) => ({
          label: `${team.name} coaches`,
          icon: 'people-outline' as const,
          isSelected: team.id === video.teamId,
          onPress: () => selectTeam(team),
        })),
      ]}
    />
  );
}
