import { SPORT_LABELS, SPORTS } from '@/constants/teams';
import type { Drawing } from '@/contracts/api.gen';
import { createSurfaceCanvas, getSurfaceCanvasSize } from '@/domain/drawing/canvas';
import { fitSize, type Size } from '@/domain/drawing/geometry';
import { getLegendEntries } from '@/domain/drawing/legend';
import { serializeFrame, serializeSample } from '@/domain/drawing/svg-serializer';

/** Symbols are enlarged because the diagrams are printed small. */
const SYMBOL_SCALE = 1.3;

/** In CSS pixels. More frames are drawn smaller, so that a block always fits on one page. */
function getFrameBounds(frameCount: number): Size {
  if (frameCount <= 2) return { width: 280, height: 200 };
  return frameCount <= 12 ? { width: 184, height: 170 } : { width: 108, height: 90 };
}

function getOrientation({ surface }: Drawing): 'upright' | 'sideways' {
  return surface === 'full' ? 'sideways' : 'upright';
}

export function getFrameWidth(drawing: Drawing): number {
  const size = getSurfaceCanvasSize(drawing, getOrientation(drawing));
  return Math.floor(fitSize(size, getFrameBounds(drawing.frames.length)).width);
}

export function renderFrames(drawing: Drawing): string {
  const orientation = getOrientation(drawing);
  const canvas = createSurfaceCanvas(drawing, {
    orientation,
    scheme: 'print',
    symbolScale: SYMBOL_SCALE,
  });
  const width = getFrameWidth(drawing);
  return drawing.frames
    .map(({ shapes }, index, frames) => {
      const caption = frames.length > 1 ? `<figcaption>Frame ${index + 1}</figcaption>` : '';
      return `<figure style="width:${width}px">${serializeFrame(shapes, canvas)}${caption}</figure>`;
    })
    .join('');
}

/** One legend a sport, because each sport has its own notation. */
export function renderLegends(drawings: readonly Drawing[]): string {
  const hasSeveralSports = new Set(drawings.map(({ sport }) => sport)).size > 1;
  return SPORTS.map((sport) => {
    const frames = drawings.flatMap((drawing) => (drawing.sport === sport ? drawing.frames : []));
    const entries = getLegendEntries(frames, sport).map(
      (entry) => `<span>${serializeSample(entry, sport, 'print')}${entry.name}</span>`,
    );
    if (entries.length === 0) return '';
    const heading = hasSeveralSports ? `Legend: ${SPORT_LABELS[sport]}` : 'Legend';
    return `<section class="legend"><h2>${heading}</h2>${entries.join('')}</section>`;
  }).join('');
}
