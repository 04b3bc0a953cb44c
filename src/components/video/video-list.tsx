import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { VideoCard } from '@/components/video/video-card';
import { VideoIntroduction } from '@/components/video/video-introduction';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { VideoEntry } from '@/domain/video/video-entry';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { PagedList } from '@/types/query-state';

/** An imported video arrives at the top, where it should be seen. */
const VISIBLE_POSITION = { disabled: true };
const SKELETON_CARD_HEIGHT = 260;

interface VideoListProps extends Omit<ComponentProps<typeof VideoCard>, 'video'> {
  list: PagedList<VideoEntry>;
}

export function VideoList({ list, ...cardProps }: VideoListProps): ReactElement {
  const refreshProps = usePullToRefresh(list.refetch);
  const skeleton = (
    <View style={[styles.content, styles.skeleton]}>
      {[0, 1].map((index) => (
        <Skeleton key={index} height={SKELETON_CARD_HEIGHT} radius={RADIUS.card} />
      ))}
    </View>
  );

  return (
    <QueryView query={list} skeleton={skeleton}>
      {(videos) =>
        videos.length === 0 ? (
          <VideoIntroduction />
        ) : (
          <FlashList
            {...refreshProps}
            data={videos}
            renderItem={({ item }) => <VideoCard video={item} {...cardProps} />}
            keyExtractor={(video) => video.id}
            onEndReached={list.loadMore}
            maintainVisibleContentPosition={VISIBLE_POSITION}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs },
  skeleton: { gap: SPACING.lg },
});
