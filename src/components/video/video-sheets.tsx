import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { DeleteVideoSheet } from '@/components/video/delete-video-sheet';
import { RenameVideoSheet } from '@/components/video/rename-video-sheet';
import { VideoAccessSheet } from '@/components/video/video-access-sheet';
import { getVideoTitle, type VideoEntry } from '@/domain/video/video-entry';
import { useExportVideo } from '@/hooks/video/use-export-video';

export type VideoSheetName = 'menu' | 'rename' | 'access' | 'delete';

interface VideoSheetsProps {
  video: VideoEntry;
  openSheet: VideoSheetName | null;
  onChange: (openSheet: VideoSheetName | null) => void;
}

/** The owner's menu for a video, and the sheets that it leads to. */
export function VideoSheets({ video, openSheet, onChange }: VideoSheetsProps): ReactElement {
  const closeSheet = (): void => onChange(null);
  const exportVideo = useExportVideo(video);
  const isEditable = video.status !== 'failed' && video.upload?.isRegistered !== false;
  return (
    <>
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={getVideoTitle(video)}
        actions={[
          isEditable && {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => onChange('rename'),
          },
          isEditable && {
            label: 'Share with coaches',
            icon: 'people-outline',
            onPress: () => onChange('access'),
          },
          exportVideo !== undefined && {
            label: 'Save a copy',
            icon: 'download-outline',
            onPress: exportVideo,
          },
          {
            label: 'Delete video',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange('delete'),
          },
        ]}
      />
      <RenameVideoSheet video={video} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <VideoAccessSheet video={video} isOpen={openSheet === 'access'} onClose={closeSheet} />
      <DeleteVideoSheet video={video} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
