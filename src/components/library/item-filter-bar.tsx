import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuChip } from '@/components/library/menu-chip';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { SearchField } from '@/components/ui/search-field';
import { SPORT_LABELS, SPORTS } from '@/constants/teams';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { LIMITS } from '@/contracts/limits.gen';
import { CATEGORY_LABELS, type ItemCategory } from '@/domain/library/item-labels';
import type { ItemFilterState } from '@/hooks/library/use-item-filters';

const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: SPORT_LABELS[value] }));

interface ItemFilterBarProps {
  state: ItemFilterState;
  searchLabel: string;
  categories: readonly ItemCategory[];
  hasSportFilter: boolean;
  tags?: readonly string[];
  /** More chips, placed before the categories. */
  children?: ReactNode;
}

export function ItemFilterBar({
  state: { selection, selectFilters },
  searchLabel,
  categories,
  hasSportFilter,
  tags = [],
  children,
}: ItemFilterBarProps): ReactElement {
  const { sportAccents } = useTheme();
  return (
    <View style={styles.bar}>
      <SearchField
        label={searchLabel}
        value={selection.search}
        maxLength={LIMITS.searchMaxLength}
        onChangeText={(search) => selectFilters({ search })}
      />
      <ChipRow>
        {hasSportFilter && (
          <MenuChip
            label="Sport"
            allLabel="All sports"
            options={SPORT_OPTIONS}
            value={selection.sport}
            accent={selection.sport && sportAccents[selection.sport]}
            onChange={(sport) => selectFilters({ sport })}
          />
        )}
        {(tags.length > 0 || selection.tag !== undefined) && (
          <MenuChip
            label="Tag"
            allLabel="All tags"
            options={tags.map((tag) => ({ value: tag, label: tag }))}
            value={selection.tag}
            onChange={(tag) => selectFilters({ tag })}
          />
        )}
        {children}
        {categories.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={CATEGORY_LABELS[category].plural}
            isSelected={category === selection.category}
            onPress={() =>
              selectFilters({ category: category === selection.category ? undefined : category })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs },
});
