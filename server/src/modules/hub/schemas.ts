import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { calendarEventSchema } from '../calendar/schemas.js';
import { itemSummarySchema } from '../items/schemas/summary.js';
import { teamSchema } from '../teams/schemas.js';

const unreadCountSchema = z.int().max(LIMITS.unreadCountMax).describe('Unread chat messages');

export const teamSummarySchema = teamSchema
  .extend({ nextEvent: calendarEventSchema.nullable(), unreadCount: unreadCountSchema })
  .meta({ id: 'TeamSummary' });

export const hubSchema = z
  .object({
    team: teamSchema,
    unreadCount: unreadCountSchema,
    joinRequestCount: z.int().describe('Always 0 for a player'),
    upcomingEvents: z.array(calendarEventSchema),
    nextEventPlan: itemSummarySchema.nullable().describe('Null unless the caller may read it'),
    recentItems: z.array(itemSummarySchema),
  })
  .meta({ id: 'Hub' });

export type TeamSummary = z.infer<typeof teamSummarySchema>;
export type Hub = z.infer<typeof hubSchema>;
