import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HistoryButtons } from '@/components/drawing/history-buttons';
import { SelectionActions } from '@/components/drawing/selection-actions';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ShapeToolPicker } from '@/components/video/editor/shape-tool-picker';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Sport } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { formatSeconds } from '@/domain/video/clip-time';
import type { FreezeFrameEditor } from '@/hooks/video/use-freeze-frame-editor';

const HOLD_STEP_MS = 1000;

interface FreezeFrameToolsProps {
  freezeFrames: FreezeFrameEditor;
  holdMs: number;
  sport: Sport;
  onOpenMenu: () => void;
}

export function FreezeFrameTools({
  freezeFrames: { shapeEditor, tool, setTool, setHold },
  holdMs,
  sport,
  onOpenMenu,
}: FreezeFrameToolsProps): ReactElement {
  const styles = useStyles();
  const { selectedShape } = shapeEditor;
  return (
    <>
      <ShapeToolPicker tool={tool} onChange={setTool} sport={sport} />
      <View style={styles.row}>
        {selectedShape ? (
          <SelectionActions editor={shapeEditor} shape={selectedShape} />
        ) : (
          <View style={styles.hold}>
            <IconButton
              icon="remove"
              label="Shorter hold"
              variant="plain"
              isDisabled={holdMs <= HOLD_STEP_MS}
              onPress={() => setHold(Math.max(HOLD_STEP_MS, holdMs - HOLD_STEP_MS))}
            />
            <View accessible aria-live="polite">
              <AppText
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                Hold
              </AppText>
              <AppText variant="smallStrong" align="center" isTabular maxFontSizeMultiplier={1.2}>
                {formatSeconds(holdMs)}
              </AppText>
            </View>
            <IconButton
              icon="add"
              label="Longer hold"
              variant="plain"
              isDisabled={holdMs >= LIMITS.freezeFrameMaxHoldMs}
              onPress={() => setHold(Math.min(LIMITS.freezeFrameMaxHoldMs, holdMs + HOLD_STEP_MS))}
            />
          </View>
        )}
        <View style={styles.spacer} />
        <HistoryButtons editor={shapeEditor} />
        {!selectedShape && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Freeze-frame options"
            onPress={onOpenMenu}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 52 },
  hold: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: RADIUS.control,
  },
  spacer: { flex: 1 },
}));
