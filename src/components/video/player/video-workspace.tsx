import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { DEFAULT_ASPECT_RATIO } from '@/components/video/player/video-stage';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

const SIDE_PANEL_WIDTH = 320;
/** Reserves height for the controls under a portrait video. */
const MAX_STAGE_HEIGHT_RATIO = 0.36;

interface VideoWorkspaceProps {
  isLandscape: boolean;
  aspectRatio: number | null;
  renderStage: (style: ViewStyle) => ReactNode;
  /** Stays under the picture. */
  timeline: ReactNode;
  /** Under the timeline in portrait, beside it in landscape. */
  children: ReactNode;
}

/** Only styles differ between the orientations, so a rotation never remounts the player. */
export function VideoWorkspace({
  isLandscape,
  aspectRatio,
  renderStage,
  timeline,
  children,
}: VideoWorkspaceProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const stageHeight = Math.min(
    width / (aspectRatio ?? DEFAULT_ASPECT_RATIO),
    height * MAX_STAGE_HEIGHT_RATIO,
  );
  return (
    <View style={[styles.filling, isLandscape && styles.row]}>
      <View style={isLandscape && styles.filling}>
        {renderStage(isLandscape ? styles.filling : { height: stageHeight })}
        <View style={styles.timeline}>{timeline}</View>
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.filling}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: 'row' },
  timeline: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  sidePanel: { width: SIDE_PANEL_WIDTH },
});
