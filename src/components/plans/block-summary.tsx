import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockBadges } from '@/components/plans/block-badges';
import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, Clip, Drawing, PlanBlock } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';
import { describeItem } from '@/domain/library/item-labels';
import {
  type BlockChild,
  type BlockChildren,
  describeChild,
  getBlockTitle,
} from '@/domain/plans/block-children';

const THUMBNAIL_WIDTH = 88;

interface ChildRowProps {
  child: BlockChild<Drawing | Clip>;
  noun: 'Drill' | 'Clip';
  onOpenItem: (itemId: string) => void;
}

function ChildRow({ child, noun, onOpenItem }: ChildRowProps): ReactNode {
  if (!child) return null;
  if (typeof child === 'string') {
    return (
      <View style={styles.child}>
        <BlockThumbnail child={child} width={THUMBNAIL_WIDTH / 2} />
        <AppText variant="smallStrong" color="textSecondary" style={styles.fill}>
          {describeChild(child, noun)}
        </AppText>
      </View>
    );
  }
  const description = describeItem(summarizeItem(child));
  return (
    <Touchable
      label={`${child.title}, ${description}`}
      onPress={() => onOpenItem(child.id)}
      style={styles.child}
    >
      <BlockThumbnail child={child} width={THUMBNAIL_WIDTH} />
      <View style={styles.fill}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {child.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Touchable>
  );
}

interface BlockSummaryProps extends BlockChildren {
  block: PlanBlock;
  index: number;
  event: CalendarEvent | undefined;
  onOpenItem: (itemId: string) => void;
}

/** One block, read-only. */
export const BlockSummary = memo(function BlockSummary({
  block,
  index,
  drawing,
  clip,
  event,
  onOpenItem,
}: BlockSummaryProps): ReactElement {
  const notes = block.notes.trim();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong" style={styles.fill}>
          {getBlockTitle(block, index, drawing)}
        </AppText>
        <AppText variant="smallStrong" color="textSecondary" isTabular>
          {block.minutes} min
        </AppText>
      </View>
      <ChildRow child={drawing} noun="Drill" onOpenItem={onOpenItem} />
      <ChildRow child={clip} noun="Clip" onOpenItem={onOpenItem} />
      {notes ? (
        <AppText color="textSecondary" selectable>
          {notes}
        </AppText>
      ) : null}
      <BlockBadges block={block} event={event} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  child: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
