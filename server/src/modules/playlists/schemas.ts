import { z } from 'zod';
import { timestampSchema } from '../../lib/schemas.js';

export const playlistViewSchema = z
  .object({ playlistId: z.uuid(), userId: z.uuid(), clipId: z.uuid(), watchedAt: timestampSchema })
  .meta({ id: 'PlaylistView' });

const playerProgressSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    jerseyNumber: z.int().nullable(),
    watchedIndexes: z.array(z.int()).describe("Ascending indexes into the team's clipIds."),
  })
  .meta({ id: 'PlayerProgress' });

const teamProgressSchema = z
  .object({
    teamId: z.uuid(),
    teamName: z.string(),
    clipIds: z.array(z.uuid()).describe("The clips that this team's players can watch, in order."),
    players: z.array(playerProgressSchema).describe('By jersey number, then by name.'),
  })
  .meta({ id: 'TeamProgress' });

export const playlistProgressSchema = z
  .object({ teams: z.array(teamProgressSchema) })
  .meta({ id: 'PlaylistProgress' });

export type PlaylistProgress = z.infer<typeof playlistProgressSchema>;
