import { isCanvasLargerBesideBar } from '@/components/drawing/editor/frame-bar';
import { getSurfaceCanvasSize } from '@/domain/drawing/canvas';

const SMALL_PHONE_STAGE = { width: 320, height: 380 };

test.each([
  ['hockey', 'full', true],
  ['soccer', 'full', true],
  ['basketball', 'half', false],
] as const)(
  'on a small phone, %s on a %s surface is larger beside the bar: %s',
  (sport, surface, expected) => {
    const canvas = getSurfaceCanvasSize({ sport, surface }, 'upright');
    expect(isCanvasLargerBesideBar(canvas, SMALL_PHONE_STAGE)).toBe(expected);
  },
);
