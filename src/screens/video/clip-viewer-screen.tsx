import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StageSkeleton } from '@/components/video/player/stage-skeleton';
import { TopBar } from '@/components/ui/top-bar';
import { ClipPlayer } from '@/components/video/player/clip-player';
import { useItem } from '@/hooks/library/use-item';
import { useLandscape } from '@/hooks/use-landscape';
import type { RootScreenProps } from '@/types/routes';

export function ClipViewerScreen({
  route,
  navigation,
}: RootScreenProps<'ClipViewer'>): ReactElement {
  const query = useItem(route.params.itemId);
  const isOverlay = useLandscape() && query.data !== undefined;
  const title = query.data?.title ?? 'Clip';
  const barProps = { backIcon: 'close', onBack: navigation.goBack } as const;

  return (
    <Screen
      title={isOverlay ? undefined : title}
      {...barProps}
      layout="fixed"
      hasOfflineNotice={!isOverlay}
    >
      <QueryView query={query} skeleton={<StageSkeleton />}>
        {(item) =>
          item.itemType === 'clip' && (
            <ClipPlayer
              clip={item}
              layout={isOverlay ? 'overlay' : 'fill'}
              header={<TopBar title={title} {...barProps} />}
              isAutoPlaying
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
