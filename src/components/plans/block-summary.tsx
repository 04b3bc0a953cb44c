import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockBadges } from '@/components/plans/block-badges';
import { ChildRow } from '@/components/plans/child-row';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { type BlockChildren, getBlockTitle } from '@/domain/plans/block-children';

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
  const title = getBlockTitle(block, index, drawing);
  const notes = block.notes.trim();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong" style={styles.fill}>
          {title}
        </AppText>
        <AppText variant="smallStrong" color="textSecondary" isTabular>
          {block.minutes} min
        </AppText>
      </View>
      <ChildRow child={drawing} noun="Drill" blockTitle={title} onOpenItem={onOpenItem} />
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
  fill: { flex: 1 },
});
