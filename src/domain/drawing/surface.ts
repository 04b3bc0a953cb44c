import type { DrawingBody, Sport } from '@/contracts/api.gen';
import type { Rectangle } from '@/domain/drawing/geometry';
import { createBasketballCourt } from '@/domain/drawing/surfaces/basketball-court';
import { createHockeyRink } from '@/domain/drawing/surfaces/hockey-rink';
import {
  createMensLacrosseField,
  createWomensLacrosseField,
  MENS_GOAL_X,
  WOMENS_GOAL_X,
} from '@/domain/drawing/surfaces/lacrosse-fields';
import type { MarkingsFactory } from '@/domain/drawing/surfaces/markings';
import { createSoccerPitch } from '@/domain/drawing/surfaces/soccer-pitch';

/** The fields of a drawing that select its surface. */
export type SurfaceSpec = Pick<DrawingBody, 'sport' | 'surface' | 'fieldVariant'>;

interface SurfaceDefinition {
  length: number;
  width: number;
  /** The margin outside the boundary for goals, throw-ins and waiting players. */
  margin: number;
  /** Distance from the centre to a goal. */
  goalX: number;
  createMarkings: MarkingsFactory;
}

const SURFACES: Record<Sport, SurfaceDefinition> = {
  hockey: { length: 200, width: 85, margin: 2, goalX: 89, createMarkings: createHockeyRink },
  soccer: { length: 105, width: 68, margin: 4, goalX: 52.5, createMarkings: createSoccerPitch },
  basketball: {
    length: 84,
    width: 50,
    margin: 4,
    goalX: 36.75,
    createMarkings: createBasketballCourt,
  },
  lacrosse: {
    length: 110,
    width: 60,
    margin: 3,
    goalX: MENS_GOAL_X,
    createMarkings: createMensLacrosseField,
  },
};

const WOMENS_LACROSSE: SurfaceDefinition = {
  length: 120,
  width: 65,
  margin: 3,
  goalX: WOMENS_GOAL_X,
  createMarkings: createWomensLacrosseField,
};

export function isWomensLacrosse({ sport, fieldVariant }: SurfaceSpec): boolean {
  return sport === 'lacrosse' && fieldVariant === 'womens';
}

export function getSurfaceDefinition(spec: SurfaceSpec): SurfaceDefinition {
  return isWomensLacrosse(spec) ? WOMENS_LACROSSE : SURFACES[spec.sport];
}

/** The area that shape coordinates 0–1 span, margins included, in the surface's own unit. */
export function getSurfaceExtent(spec: SurfaceSpec): Rectangle {
  const { length, width, margin } = getSurfaceDefinition(spec);
  const left = spec.surface === 'half' ? -margin : -length / 2 - margin;
  return {
    x: left,
    y: -width / 2 - margin,
    width: length / 2 + margin - left,
    height: width + 2 * margin,
  };
}
