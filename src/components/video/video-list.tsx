import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { VideoCard } from '@/components/video/video-card';
import { VideoIntroduction } from '@/components/video/video-introduction';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { VideoEntry } from '@/domain/video/video-entry';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { PagedList } from '@/types/query-state';

/** An imported video arrives at the top, where it should be seen. */
const VISIBLE_POSITION = { disabled: true };

interface VideoListProps extends Omit<ComponentProps<typeof VideoCard>, 'video'> {
  list: PagedList<VideoEntry>;
}

export function VideoList({ list, ...cardProps }: VideoListProps): ReactElement {
  const refreshProps = usePullToRefresh(list.refetch);
  const skeleton = (
    <View style={[styles.content, styles.skeleton]}>
      {[0, 1].map((index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height={190} radius={0} />
          <View style={styles.skeletonLines}>
            <Skeleton width="60%" />
            <Skeleton width="30%" height={10} />
          </View>
        </Card>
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
  skeletonLines: { gap: SPACING.sm, padding: SPACING.lg },
});
