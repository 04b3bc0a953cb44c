import { useMemo, type ReactElement } from 'react';

import { CanvasView } from '@/components/drawing/canvas-view';
import { useTheme } from '@/context/theme-context';
import type { ColorScheme } from '@/constants/theme';
import type { Shape, Sport } from '@/contracts/api.gen';
import { createSurfaceCanvas } from '@/domain/drawing/canvas';

const NO_SHAPES: readonly Shape[] = [];

interface SurfaceArtProps {
  sport: Sport;
  /** `dark` gives white text 4.5:1 contrast on every sport's ground. Follows the theme by default. */
  scheme?: ColorScheme;
  /** A play to draw on the full surface. */
  shapes?: readonly Shape[];
}

/** A sport's surface as a backdrop that covers its parent. */
export function SurfaceArt({ sport, scheme, shapes = NO_SHAPES }: SurfaceArtProps): ReactElement {
  const theme = useTheme();
  const paletteScheme = scheme ?? theme.scheme;
  const canvas = useMemo(
    () =>
      createSurfaceCanvas(
        { sport, surface: 'full' },
        { orientation: 'sideways', scheme: paletteScheme, symbolScale: 1.2 },
      ),
    [sport, paletteScheme],
  );
  return <CanvasView canvas={canvas} shapes={shapes} />;
}
