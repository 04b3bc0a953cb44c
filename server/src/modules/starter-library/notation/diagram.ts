import type { ItemBody } from '../../items/schemas/body.js';

export type DrawingBody = Extract<ItemBody, { itemType: 'drawing' }>;
export type Shape = DrawingBody['frames'][number]['shapes'][number];
export type SurfaceSpec = Pick<DrawingBody, 'sport' | 'surface' | 'fieldVariant'>;

/**
 * From the centre of the full surface, in feet (hockey, basketball), metres (soccer) or yards
 * (lacrosse). `x` runs toward the goal of the half surface; `y` is positive to the right of a
 * player who faces that goal.
 */
export type Position = [x: number, y: number];

/** A player who ends a move at the exact position of a loose ball takes it. */
export type Move = [
  style: 'run' | 'carry' | 'backward' | 'stop' | 'screen',
  player: string,
  ...path: Position[],
];

/** The target is a player's name, or a position where the ball stays loose. */
export type Pass = [
  style: 'pass' | 'shot',
  player: string,
  ...waypoints: Position[],
  target: string | Position,
];

/** Text that is shown in one frame. */
type Note = [style: 'note', text: string, position: Position];

export type Action = Move | Pass | Note;

/** Starting positions, and what happens from there. Player names are unique within a diagram. */
export interface Diagram extends SurfaceSpec {
  /** By name, which is also the marker's label. */
  home: Record<string, Position>;
  away?: Record<string, Position>;
  /** By name. The marker has the sport's default label. */
  goalies?: Record<string, Position>;
  /** Named `coach` in actions. */
  coach?: Position;
  /** Unlabelled players who wait in line. */
  queue?: Position[];
  /** For each ball, its holder's name or its position. */
  balls: (string | Position)[];
  cones?: Position[];
  /** At 0 degrees a net opens toward negative `x`, at 90 toward negative `y`. */
  nets?: [position: Position, rotation: number][];
  /** Two opposite corners. */
  zone?: [Position, Position];
  /** An action starts where the preceding actions left its players. */
  frames: Action[][];
}
