import { useMemo } from 'react';

import { useTheme } from '@/context/theme-context';
import { createSurfaceCanvas, type Canvas, type Orientation } from '@/domain/drawing/canvas';
import type { SurfaceSpec } from '@/domain/drawing/surface';

/** A canvas in the theme's colours that keeps its identity, so that unchanged shapes do not render again. */
export function useSurfaceCanvas(
  { sport, surface, fieldVariant }: SurfaceSpec,
  orientation: Orientation,
  symbolScale = 1,
): Canvas {
  const { scheme } = useTheme();
  return useMemo(
    () =>
      createSurfaceCanvas({ sport, surface, fieldVariant }, { orientation, scheme, symbolScale }),
    [sport, surface, fieldVariant, orientation, scheme, symbolScale],
  );
}
