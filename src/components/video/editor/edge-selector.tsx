import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { TimeSheet } from '@/components/video/editor/time-sheet';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { EDGE_NAMES, EDGES } from '@/domain/video/clip-range';
import { formatPreciseTime } from '@/domain/video/clip-time';
import type { Trimming } from '@/hooks/video/use-trimming';

const MAX_FONT_SCALE = 1.2;

interface EdgeSelectorProps {
  trimming: Trimming;
  isCompact: boolean;
}

/** Shows the start and the end, and selects the one that the other trim controls move. */
export function EdgeSelector({ trimming, isCompact }: EdgeSelectorProps): ReactElement {
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const { selectedEdge, selectEdge, displayedRange } = trimming;

  return (
    <View role="radiogroup" aria-label="Edge to move" style={styles.row}>
      {EDGES.map((edge) => {
        const name = EDGE_NAMES[edge];
        const time = formatPreciseTime(displayedRange[edge]);
        const isSelected = edge === selectedEdge;
        return (
          <View key={edge} style={[styles.field, isSelected && styles.selected]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              label={`${name}, ${time}`}
              onPress={() => (isSelected ? setIsTyping(true) : selectEdge(edge))}
              style={[styles.time, !isCompact && styles.regularTime]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'info' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {name}
              </AppText>
              <AppText
                variant={isCompact ? 'bodyStrong' : 'title'}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {time}
              </AppText>
            </Touchable>
            {isSelected && (
              <IconButton
                icon="keypad-outline"
                label={`Type the ${name.toLowerCase()} time`}
                variant="plain"
                color="info"
                onPress={() => setIsTyping(true)}
              />
            )}
          </View>
        );
      })}
      <TimeSheet trimming={trimming} isOpen={isTyping} onClose={() => setIsTyping(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.card,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  selected: { backgroundColor: colors.infoTint, borderColor: colors.info },
  time: { flex: 1, paddingLeft: SPACING.md, paddingVertical: 2 },
  regularTime: { paddingVertical: SPACING.sm },
}));
