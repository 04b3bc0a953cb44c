import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useLibraryCounts } from '@/hooks/library/use-library-counts';

const MAX_STRIP_FONT_SCALE = 1.2;

const CATEGORIES = [
  { category: 'drill', countName: 'drills', label: 'Drills' },
  { category: 'system', countName: 'systems', label: 'Systems' },
  { category: 'plan', countName: 'plans', label: 'Plans' },
  { category: 'clip', countName: 'clips', label: 'Clips' },
  { category: 'playlist', countName: 'playlists', label: 'Playlists' },
] as const;

interface LibraryCountStripProps {
  onSelect: (category: (typeof CATEGORIES)[number]['category']) => void;
}

export function LibraryCountStrip({ onSelect }: LibraryCountStripProps): ReactElement {
  const { data: counts } = useLibraryCounts();
  return (
    <Card isPadded={false} style={styles.strip}>
      {CATEGORIES.map(({ category, countName, label }) => (
        <Touchable
          key={category}
          label={counts ? `${label}: ${counts[countName]}` : label}
          onPress={() => onSelect(category)}
          style={styles.cell}
        >
          <AppText variant="title" isTabular maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
            {counts?.[countName] ?? '–'}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACING.md },
});
