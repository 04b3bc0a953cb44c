import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StageSkeleton } from '@/components/video/player/stage-skeleton';
import { ClipEditorView } from '@/components/video/editor/clip-editor-view';
import { createClipBody } from '@/domain/video/clip-editing';
import { useItemEditor } from '@/hooks/library/use-item-editor';
import type { RootScreenProps } from '@/types/routes';

export function ClipEditorScreen({
  route,
  navigation,
}: RootScreenProps<'ClipEditor'>): ReactElement {
  const { itemId, newClip, isNarrating = false } = route.params;
  const itemEditor = useItemEditor({
    itemType: 'clip',
    itemId,
    createBody() {
      if (!newClip) throw new Error('The ClipEditor route needs itemId or newClip');
      return createClipBody(newClip.videoId, newClip.sport, newClip.range);
    },
  });
  const { query } = itemEditor;

  if (query.data) {
    return (
      <ClipEditorView
        initialBody={query.data}
        itemEditor={itemEditor}
        isNarrating={isNarrating}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen title="Edit clip" backIcon="close" onBack={navigation.goBack} layout="fixed">
      <QueryView query={query} skeleton={<StageSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
