import { isDeepStrictEqual } from 'node:util';
import type { Diagram, Move, Pass, Position, Shape } from './diagram.js';
import { getExtent } from './surface-extent.js';

interface Player {
  style: Shape['style'];
  position: Position;
}

interface Ball {
  holder?: Player;
  position: Position;
}

/** Where the players and balls are after the actions applied so far. */
export interface PlayState {
  players: Map<string, Player>;
  balls: Ball[];
  /** From a player's centre to the ball that they hold, in the surface's unit. */
  holdDistance: number;
}

/** The app scales its symbols by the square root of the surface's area. */
const HOLD_DISTANCE_RATIO = 17 / 400;

function getPlayer({ players }: PlayState, name: string): Player {
  const player = players.get(name);
  if (!player) throw new Error(`The diagram has no player named ${name}`);
  return player;
}

function resolveTarget(state: PlayState, target: string | Position): Position {
  return typeof target === 'string' ? getPlayer(state, target).position : target;
}

function offsetToward([x, y]: Position, [targetX, targetY]: Position, distance: number): Position {
  const angle = Math.atan2(targetY - y, targetX - x);
  return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
}

/** The ball starts on the side of its holder's first action. */
function createHeldBall(state: PlayState, diagram: Diagram, name: string): Ball {
  const holder = getPlayer(state, name);
  const firstTarget = diagram.frames.flat().find(([, player]) => player === name)?.[2] ?? [0, 0];
  const facing = resolveTarget(state, firstTarget);
  return { holder, position: offsetToward(holder.position, facing, state.holdDistance) };
}

export function createPlayState(diagram: Diagram): PlayState {
  const { width, height } = getExtent(diagram);
  const state: PlayState = {
    players: new Map(),
    balls: [],
    holdDistance: HOLD_DISTANCE_RATIO * Math.sqrt(width * height),
  };
  const groups = [
    ['home', diagram.home],
    ['away', diagram.away],
    ['goalie', diagram.goalies],
    ['coach', diagram.coach && { coach: diagram.coach }],
  ] as const;
  for (const [style, positions] of groups) {
    for (const [name, position] of Object.entries(positions ?? {})) {
      if (state.players.has(name)) throw new Error(`The diagram has two players named ${name}`);
      state.players.set(name, { style, position });
    }
  }
  state.balls = diagram.balls.map((ball) =>
    typeof ball === 'string' ? createHeldBall(state, diagram, ball) : { position: ball },
  );
  return state;
}

/** Moves the player and their ball. Returns the arrow's points. */
export function applyMove(state: PlayState, [style, name, ...path]: Move): Position[] {
  const player = getPlayer(state, name);
  const points = [player.position, ...path];
  const [previous, end] = points.slice(-2);
  if (!previous || !end) throw new Error(`The ${style} of player ${name} has an empty path`);
  const heldBall = state.balls.find(({ holder }) => holder === player);
  if (style === 'carry' && !heldBall) throw new Error(`Player ${name} has no ball to carry`);

  player.position = end;
  const ball = heldBall ?? state.balls.find(({ position }) => isDeepStrictEqual(position, end));
  if (ball) {
    ball.holder = player;
    ball.position = offsetToward(end, previous, -state.holdDistance);
  }
  return points;
}

/** Moves the player's ball to the target. Returns the arrow's points. */
export function applyPass(state: PlayState, [style, name, ...path]: Pass): Position[] {
  const player = getPlayer(state, name);
  const ball = state.balls.find(({ holder }) => holder === player);
  if (!ball) throw new Error(`Player ${name} has no ball for a ${style}`);
  const points = [player.position, ...path.map((target) => resolveTarget(state, target))];
  const [previous = player.position, end = player.position] = points.slice(-2);

  const target = path.at(-1);
  ball.holder = typeof target === 'string' ? getPlayer(state, target) : undefined;
  ball.position = ball.holder ? offsetToward(end, previous, state.holdDistance) : end;
  return points;
}
