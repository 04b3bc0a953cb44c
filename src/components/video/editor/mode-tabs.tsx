import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

const MODES = [
  { mode: 'trim', label: 'Trim', icon: 'cut' },
  { mode: 'draw', label: 'Draw', icon: 'brush' },
  { mode: 'voice', label: 'Voice', icon: 'mic' },
] as const;

export type EditingMode = (typeof MODES)[number]['mode'];

interface ModeTabsProps {
  selectedMode: EditingMode;
  onSelect: (mode: EditingMode) => void;
}

export function ModeTabs({ selectedMode, onSelect }: ModeTabsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Editing mode" style={styles.bar}>
      {MODES.map(({ mode, label, icon }) => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onSelect(mode)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={20} color={color} />
            <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SCREEN_GUTTER,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: 48,
    borderTopColor: 'transparent',
    borderTopWidth: 2,
  },
  selected: { borderTopColor: colors.primary },
}));
