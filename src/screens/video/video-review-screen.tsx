import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SportSelect } from '@/components/teams/sport-select';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StageSkeleton } from '@/components/video/player/stage-skeleton';
import { VideoReview } from '@/components/video/review/video-review';
import { SCREEN_GUTTER } from '@/constants/theme';
import type { SourceClip, Sport } from '@/contracts/api.gen';
import { getVideoTitle, isClippable, type VideoEntry } from '@/domain/video/video-entry';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { useTeams } from '@/hooks/teams/use-teams';
import { useLandscape } from '@/hooks/use-landscape';
import { useSourceVideo } from '@/hooks/video/use-source-video';
import { getCodeMessage } from '@/services/api/error-messages';
import type { RootScreenProps } from '@/types/routes';

function describeUnclippableReason({ failureCode, status }: VideoEntry): string {
  if (failureCode) return getCodeMessage(failureCode);
  return status !== 'ready'
    ? 'You can clip it as soon as its upload has finished.'
    : 'It is shorter than a second, the shortest a clip can be.';
}

export function VideoReviewScreen({
  route,
  navigation,
}: RootScreenProps<'VideoReview'>): ReactElement {
  const { videoId, startMs = 0 } = route.params;
  const query = useSourceVideo(videoId);
  const isLandscape = useLandscape();
  const [chosenSport, setChosenSport] = useState<Sport>();
  const videoTeam = useTeams().data?.find(({ id }) => id === query.data?.teamId);
  const currentTeam = useCurrentTeam();
  const sport = chosenSport ?? (videoTeam ?? currentTeam)?.sport;
  const editClip = useCallback(
    ({ id }: SourceClip) => navigation.navigate('ClipEditor', { itemId: id }),
    [navigation],
  );
  const narrateClip = useCallback(
    ({ id }: SourceClip) => navigation.navigate('ClipEditor', { itemId: id, isNarrating: true }),
    [navigation],
  );

  function renderVideo(video: VideoEntry): ReactElement {
    if (!isClippable(video)) {
      return (
        <EmptyView
          icon="film-outline"
          title="Can’t clip this video"
          message={describeUnclippableReason(video)}
        />
      );
    }
    if (!sport) {
      return (
        <ScrollView contentContainerStyle={styles.sportSelect}>
          <SportSelect value={undefined} onChange={setChosenSport} />
        </ScrollView>
      );
    }
    return (
      <VideoReview
        video={video}
        sport={sport}
        isLandscape={isLandscape}
        startMs={startMs}
        onEditClip={editClip}
        onNarrateClip={narrateClip}
        onCreatePlaylist={(clipIds) =>
          navigation.navigate('PlaylistBuilder', { sport, title: getVideoTitle(video), clipIds })
        }
        onCreateClip={(range) =>
          navigation.navigate('ClipEditor', { newClip: { videoId, sport, range } })
        }
      />
    );
  }

  return (
    <Screen
      title={query.data ? getVideoTitle(query.data) : 'Video'}
      subtitle={sport ? undefined : 'Which sport is this?'}
      onBack={navigation.goBack}
      layout="fixed"
    >
      <QueryView query={query} skeleton={<StageSkeleton />}>
        {renderVideo}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ sportSelect: { padding: SCREEN_GUTTER } });
