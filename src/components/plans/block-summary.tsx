import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { ChildRow } from '@/components/plans/child-row';
import { FactList } from '@/components/plans/fact-list';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { type BlockChildren, getBlockTitle, getReadableChild } from '@/domain/plans/block-children';
import { listStaffingFacts } from '@/domain/plans/plan-facts';

const THUMBNAIL_WIDTH = 80;
/** At the default text size. With less room, the titles wrap under the thumbnail. */
const MIN_TITLES_WIDTH = 120;

interface BlockSummaryProps extends BlockChildren {
  block: PlanBlock;
  index: number;
  event: CalendarEvent | undefined;
  onOpenItem: (itemId: string) => void;
}

/** One block, read-only. Its heading opens its drill. */
export const BlockSummary = memo(function BlockSummary({
  block,
  index,
  drawing,
  clip,
  event,
  onOpenItem,
}: BlockSummaryProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const drill = getReadableChild(drawing);
  const title = getBlockTitle(block, index, drawing);
  const length = `${block.minutes} min`;
  const subtitle = drill && drill.title !== title ? `${length} · ${drill.title}` : length;
  const notes = block.notes.trim();
  const titles = (
    <View style={styles.titles}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      {drill ? (
        <Touchable
          label={`${title}, ${subtitle}`}
          accessibilityHint="Opens the drill"
          onPress={() => onOpenItem(drill.id)}
          style={styles.heading}
        >
          <BlockThumbnail child={drill} width={THUMBNAIL_WIDTH} />
          <View style={[styles.link, { minWidth: MIN_TITLES_WIDTH * fontScale }]}>
            {titles}
            <Icon name="chevron-forward" size={18} color="borderStrong" />
          </View>
        </Touchable>
      ) : (
        <>
          {titles}
          <ChildRow child={drawing} noun="Drill" onOpenItem={onOpenItem} />
        </>
      )}
      {notes ? <AppText selectable>{notes}</AppText> : null}
      <ChildRow child={clip} noun="Clip" onOpenItem={onOpenItem} />
      <FactList facts={listStaffingFacts(block, event)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { flexShrink: 1 },
});
