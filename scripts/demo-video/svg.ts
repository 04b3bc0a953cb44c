import type { Projector } from '../../dev/demo-data/video/camera';
import type { Position } from '../../dev/demo-data/video/play';

function formatPoints(project: Projector, positions: Position[]): string {
  return positions
    .map(project)
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
    .join(' ');
}

export function drawPolygon(project: Projector, corners: Position[], fill: string): string {
  return `<polygon points="${formatPoints(project, corners)}" fill="${fill}"/>`;
}

/** `width` is in metres, at the distance of the line's first position. */
export function drawLine(
  project: Projector,
  positions: [Position, ...Position[]],
  color: string,
  width: number,
): string {
  const strokeWidth = width * project(positions[0]).scale;
  return `<polyline points="${formatPoints(project, positions)}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** `radius` is in metres. */
export function drawSphere(
  project: Projector,
  center: Position,
  radius: number,
  fill: string,
): string {
  const { x, y, scale } = project(center);
  return `<circle cx="${x}" cy="${y}" r="${radius * scale}" fill="${fill}"/>`;
}

export function drawSequence(elementCount: number, drawElement: (index: number) => string): string {
  return Array.from({ length: elementCount }, (_, index) => drawElement(index)).join('');
}

/** A repeatable pseudo-random number from 0 to 1. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}
