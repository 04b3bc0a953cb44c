import { z } from 'zod';

import { itemSummarySchema } from '../items/schemas/summary.js';
import { teamSchema } from '../teams/schemas.js';

export const teamSummarySchema = teamSchema.extend({}).meta({ id: 'TeamSummary' });

export const hubSchema = z
  .object({
    team: teamSchema,
    joinRequestCount: z.int().describe('Always 0 for a player'),
    recentItems: z.array(itemSummarySchema),
  })
  .meta({ id: 'Hub' });

export type TeamSummary = z.infer<typeof teamSummarySchema>;
export type Hub = z.infer<typeof hubSchema>;
