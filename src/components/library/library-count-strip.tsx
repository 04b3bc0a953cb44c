import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { LibraryCounts } from '@/contracts/api.gen';
import { CATEGORIES, CATEGORY_LABELS, type ItemCategory } from '@/domain/library/item-labels';

const MAX_STRIP_FONT_SCALE = 1.2;

interface LibraryCountStripProps {
  /** Undefined until they have loaded. */
  counts: LibraryCounts | undefined;
  onSelect: (category: ItemCategory) => void;
}

export function LibraryCountStrip({ counts, onSelect }: LibraryCountStripProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.strip}>
      {CATEGORIES.map((category) => {
        const { singular, plural } = CATEGORY_LABELS[category];
        const itemCount = counts?.[`${category}s`];
        return (
          <Touchable
            key={category}
            label={itemCount === undefined ? plural : `${plural}: ${itemCount}`}
            onPress={() => onSelect(category)}
            style={styles.cell}
          >
            <AppText variant="title" isTabular maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
              {itemCount ?? '–'}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
            >
              {itemCount === 1 ? singular : plural}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md },
});
