import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import { DrawingThumbnail } from '@/components/drawing/drawing-thumbnail';
import { PlanPicture } from '@/components/library/plan-picture';
import { VideoPicture } from '@/components/library/video-picture';
import type { ItemSummary } from '@/contracts/api.gen';

export const PICTURE_ASPECT_RATIO = 4 / 3;
const THUMBNAIL_WIDTH = 72;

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

/** The picture at the start of a list row. A skeleton while `item` is undefined. */
export function ItemThumbnail({ item }: { item: ItemSummary | undefined }): ReactElement {
  return (
    <View style={styles.thumbnail}>
      {item ? (
        <ItemPicture item={item} />
      ) : (
        <Skeleton height={THUMBNAIL_WIDTH / PICTURE_ASPECT_RATIO} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
  thumbnail: { width: THUMBNAIL_WIDTH, overflow: 'hidden', borderRadius: RADIUS.small },
});
