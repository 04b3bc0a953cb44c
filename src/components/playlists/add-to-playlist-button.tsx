import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ItemPickerSheet } from '@/components/library/item-picker-sheet';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Clip, ItemSummary } from '@/contracts/api.gen';
import { appendClip } from '@/domain/playlists/playlist-body';
import { isTeamCoach } from '@/domain/teams/roles';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { amendItem } from '@/services/library/amend-item';

interface AddToPlaylistButtonProps {
  clip: Clip;
  onNewPlaylist: () => void;
  onOpenPlaylist: (playlistId: string) => void;
}

export function AddToPlaylistButton({
  clip,
  onNewPlaylist,
  onOpenPlaylist,
}: AddToPlaylistButtonProps): ReactElement {
  const services = useServices();
  const showToast = useShowToast();
  const team = useCurrentTeam();
  const [isOpen, setIsOpen] = useState(false);
  const addClip = useMutation({
    mutationFn: ({ id }: ItemSummary) =>
      amendItem(services, id, (body) => appendClip(body, clip.id)),
    onSuccess({ isDraft }, { id, title }) {
      setIsOpen(false);
      showToast(`Added to ${isDraft ? 'your draft of ' : ''}“${title}”`, {
        action: { label: 'Open', onPress: () => onOpenPlaylist(id) },
      });
    },
  });

  return (
    <>
      <Button
        label="Add to playlist"
        icon="play-circle-outline"
        variant="secondary"
        onPress={() => {
          addClip.reset();
          setIsOpen(true);
        }}
      />
      <ItemPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add to playlist"
        subtitle={clip.title}
        filters={{ itemType: 'playlist' }}
        teamId={team && isTeamCoach(team) ? team.id : undefined}
        // The cards remain during the closing animation.
        onPick={(playlist) => !addClip.isPending && !addClip.isSuccess && addClip.mutate(playlist)}
        footer={
          <>
            <ErrorNotice error={addClip.error} />
            <Button
              label="New playlist"
              icon="add"
              isDisabled={addClip.isPending}
              onPress={() => {
                setIsOpen(false);
                onNewPlaylist();
              }}
            />
          </>
        }
      />
    </>
  );
}
