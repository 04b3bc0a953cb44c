import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasView } from '@/components/drawing/canvas-view';
import type { Shape, Sport } from '@/contracts/api.gen';
import { createPictureCanvas } from '@/domain/drawing/canvas';
import type { Size } from '@/domain/drawing/geometry';
import type { VideoFrame } from '@/types/playback-adapters';

interface FreezeFramePictureProps {
  frame: VideoFrame | undefined;
  shapes: readonly Shape[];
  sport: Sport;
  size: Size;
  onLoad?: () => void;
}

/** A freeze-frame without a player: a still of the video under its shapes. */
export function FreezeFramePicture({
  frame,
  shapes,
  sport,
  size,
  onLoad,
}: FreezeFramePictureProps): ReactElement {
  const aspectRatio = size.width / size.height;
  const canvas = useMemo(() => createPictureCanvas(sport, aspectRatio), [sport, aspectRatio]);
  return (
    <View style={size}>
      {frame && <Image source={frame.source} onLoad={onLoad} style={StyleSheet.absoluteFill} />}
      <CanvasView canvas={canvas} shapes={shapes} />
    </View>
  );
}
