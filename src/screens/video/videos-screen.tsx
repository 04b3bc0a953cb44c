import { useCallback, useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ImportControls } from '@/components/video/import-controls';
import { VideoList } from '@/components/video/video-list';
import { type VideoSheetName, VideoSheets } from '@/components/video/video-sheets';
import type { VideoEntry } from '@/domain/video/video-entry';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useSourceVideos } from '@/hooks/video/use-source-videos';
import { useStorageUsage } from '@/hooks/video/use-storage-usage';
import type { RootScreenProps } from '@/types/routes';

export function VideosScreen({ navigation }: RootScreenProps<'Videos'>): ReactElement {
  const user = useCurrentUser();
  const list = useSourceVideos();
  const storageUsage = useStorageUsage();
  // The selection outlives its sheet, and its row, so that the sheet can animate out.
  const [selectedVideo, setSelectedVideo] = useState<VideoEntry | null>(null);
  const [openSheet, setOpenSheet] = useState<VideoSheetName | null>(null);

  const openVideoSheet = useCallback((video: VideoEntry, name: VideoSheetName) => {
    setSelectedVideo(video);
    setOpenSheet(name);
  }, []);

  const openVideo = useCallback(
    (video: VideoEntry) => {
      if (video.status === 'failed' && video.ownerId === user.id) openVideoSheet(video, 'menu');
      else navigation.navigate('VideoReview', { videoId: video.id });
    },
    [navigation, openVideoSheet, user.id],
  );

  return (
    <Screen
      title="Videos"
      subtitle={storageUsage ?? 'Games and practices to clip'}
      onBack={navigation.goBack}
      layout="fixed"
      footer={<ImportControls />}
    >
      <VideoList list={list} onPress={openVideo} onOpenSheet={openVideoSheet} />
      {selectedVideo && (
        <VideoSheets
          key={selectedVideo.id}
          video={list.data?.find(({ id }) => id === selectedVideo.id) ?? selectedVideo}
          openSheet={openSheet}
          onChange={setOpenSheet}
        />
      )}
    </Screen>
  );
}
