import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipSummary } from '@/components/playlists/clip-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ReorderHandle, ReorderList, type ReorderListProps } from '@/components/ui/reorder-list';
import { SPACING } from '@/constants/theme';
import type { Clip } from '@/contracts/api.gen';
import type { ItemChildren } from '@/domain/library/local-item';
import { describeChild, findChild, type MissingReason } from '@/domain/plans/block-children';

interface RowCallbacks extends Pick<ReorderListProps, 'onMove'> {
  onRemove: (clipId: string) => void;
}

interface OrderRowProps extends RowCallbacks {
  clipId: string;
  clip: Clip | MissingReason;
  index: number;
}

const OrderRow = memo(function OrderRow({
  clipId,
  clip,
  index,
  onMove,
  onRemove,
}: OrderRowProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.row}>
      <ReorderHandle noun="clip" index={index} onMove={onMove} />
      <View style={styles.summary}>
        {typeof clip === 'object' ? (
          <ClipSummary clip={clip} index={index} />
        ) : (
          <AppText variant="smallStrong" color="textSecondary">
            {index + 1}. {describeChild(clip, 'Clip')}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label={`Remove clip ${index + 1}`}
        variant="plain"
        color="textSecondary"
        onPress={() => onRemove(clipId)}
      />
    </Card>
  );
});

interface ClipOrderListProps extends RowCallbacks, Pick<ReorderListProps, 'scrollableRef'> {
  clipIds: string[];
  playlistChildren: ItemChildren;
}

export function ClipOrderList({
  clipIds,
  playlistChildren: { clips, children },
  scrollableRef,
  onMove,
  onRemove,
}: ClipOrderListProps): ReactElement {
  const renderRow = useCallback(
    ({ item, index }: { item: string; index: number }) => (
      <OrderRow
        clipId={item}
        clip={findChild(item, clips, children) ?? 'not_loaded'}
        {...{ index, onMove, onRemove }}
      />
    ),
    [clips, children, onMove, onRemove],
  );
  return (
    <ReorderList
      data={clipIds}
      renderItem={renderRow}
      rowGap={SPACING.sm}
      scrollableRef={scrollableRef}
      onMove={onMove}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
