import { z } from 'zod';

import { createTextSchema } from '../../../lib/schemas.js';
import { LIMITS } from '../../../limits.js';

const coordinateSchema = z.number().min(0).max(1);

const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema }).meta({ id: 'Point' });

const shapeTypeSchema = z
  .enum(['player', 'ball', 'cone', 'net', 'arrow', 'pen', 'text', 'zone', 'circle', 'spotlight'])
  .meta({ id: 'ShapeType' });

const shapeStyleSchema = z
  .enum([
    'home',
    'away',
    'goalie',
    'coach',
    'run',
    'pass',
    'shot',
    'carry',
    'backward',
    'stop',
    'screen',
    'default',
  ])
  .meta({ id: 'ShapeStyle' });

const shapeSchema = z
  .object({
    id: createTextSchema(LIMITS.elementIdMaxLength).min(1).describe('Stable across frames.'),
    type: shapeTypeSchema,
    x: coordinateSchema,
    y: coordinateSchema,
    points: z.array(pointSchema).max(LIMITS.pathPointMaxCount).optional(),
    style: shapeStyleSchema,
    label: createTextSchema(LIMITS.shapeLabelMaxLength).optional(),
    rotation: z.number().min(-360).max(360).optional().describe('Degrees, clockwise.'),
  })
  .meta({
    id: 'Shape',
    description:
      'Coordinates are fractions of the surface, with x along its length, or of the displayed video picture.',
  });

export const shapesSchema = z.array(shapeSchema).max(LIMITS.frameShapeMaxCount);

export const frameSchema = z.object({ shapes: shapesSchema }).meta({ id: 'Frame' });

/**
 * A Frame in a response. It was validated when it was saved, and checking every point again would
 * take most of a list request's time.
 */
export const storedFrameSchema = z
  .custom<z.infer<typeof frameSchema>>()
  .meta({ $ref: '#/components/schemas/Frame' });
