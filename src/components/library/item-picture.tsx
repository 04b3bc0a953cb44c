import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingThumbnail } from '@/components/drawing/drawing-thumbnail';
import { PlanPicture } from '@/components/library/plan-picture';
import { VideoPicture } from '@/components/library/video-picture';
import type { ItemSummary } from '@/contracts/api.gen';

export const PICTURE_ASPECT_RATIO = 4 / 3;

/** A picture of any item, as wide as its parent. Decorative: the parent names the item. */
export function ItemPicture({ item }: { item: ItemSummary }): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      {item.itemType === 'drawing' && (
        <DrawingThumbnail
          drawing={item}
          shapes={item.firstFrame.shapes}
          aspectRatio={PICTURE_ASPECT_RATIO}
        />
      )}
      {item.itemType === 'plan' && <PlanPicture plan={item} aspectRatio={PICTURE_ASPECT_RATIO} />}
      {(item.itemType === 'clip' || item.itemType === 'playlist') && <VideoPicture item={item} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
});
