import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type CreateAction, CreateActionList } from '@/components/library/create-action-list';
import { ItemCard } from '@/components/library/item-card';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';

/** Of the window's width. Part of the next card stays visible, which shows that the row scrolls. */
const CARD_WIDTH_RATIO = 0.4;
const MAX_CARD_WIDTH_RATIO = 0.7;

interface HubLibraryProps {
  items: readonly ItemSummary[];
  /** Offered while nothing is shared. Empty for a player. */
  createActions: readonly CreateAction[];
  onOpenItem: (item: ItemSummary) => void;
  onOpenLibrary: () => void;
}

export function HubLibrary({
  items,
  createActions,
  onOpenItem,
  onOpenLibrary,
}: HubLibraryProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = width * Math.min(CARD_WIDTH_RATIO * fontScale, MAX_CARD_WIDTH_RATIO);

  if (items.length === 0 && createActions.length > 0) {
    return (
      <Section title="Team library">
        <AppText variant="small" color="textSecondary">
          Nothing shared yet. Make something, then share it with the team.
        </AppText>
        <CreateActionList actions={createActions} />
      </Section>
    );
  }
  if (items.length === 0) {
    return (
      <Section title="Team library">
        <RowGroup>
          <ListRow
            icon="albums-outline"
            title="Nothing shared yet"
            subtitle="Drills, plans and video that coaches share appear here."
            onPress={onOpenLibrary}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title="New in the library" action={{ label: 'See all', onPress: onOpenLibrary }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {items.map((item) => (
          <View key={item.id} style={{ width: cardWidth }}>
            <ItemCard item={item} onPress={onOpenItem} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SCREEN_GUTTER },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
});
