import type { z } from 'zod';
import type { levelSchema } from '../../lib/schemas.js';
import type { Diagram, DrawingBody } from './notation/diagram.js';

interface StarterDetails {
  /** Unique, and the source of the item's id: changing it publishes a second item. */
  key: string;
  title: string;
  sport: Diagram['sport'];
  level: z.infer<typeof levelSchema>;
  tags: string[];
}

export interface StarterDrawing extends StarterDetails, Diagram {
  kind: DrawingBody['kind'];
  purpose: string;
  setUp: string;
  procedure: string;
  coachingPoints: string[];
}

interface StarterBlock {
  name: string;
  minutes: number;
  notes: string;
  drawing?: StarterDrawing;
  /** The fewest players that the block works with. */
  playerCount?: number;
}

export interface StarterPlan extends StarterDetails {
  kind: 'plan';
  description: string;
  targetMinutes: number;
  blocks: StarterBlock[];
}

export type StarterItem = StarterDrawing | StarterPlan;
