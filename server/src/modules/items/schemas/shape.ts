import { z } from 'zod';
import { RawJson } from '../../../lib/raw-json.js';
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

export type Frame = z.infer<typeof frameSchema>;

// Frames in responses. They were validated when they were saved, and parsing, checking and
// serializing every point again would take most of a request's time.

const FRAME_REFERENCE = { $ref: '#/components/schemas/Frame' };

export const storedFrameSchema = z.instanceof(RawJson).meta(FRAME_REFERENCE);
export const storedFramesSchema = z
  .instanceof(RawJson)
  .meta({ type: 'array', items: FRAME_REFERENCE });
