import { z } from 'zod';
import { teamRoleEnum } from '../../db/schema/teams.js';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  levelSchema,
  sportSchema,
  timestampSchema,
} from '../../lib/schemas.js';
import { LIMITS } from '../../limits.js';
import { userRoleSchema } from '../accounts/schemas.js';

function isTimeZone(name: string): boolean {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Newer versions of Node also accept a fixed offset such as +02:00.
    return !/^[+-]/.test(timeZone);
  } catch {
    return false;
  }
}

const teamNameSchema = createTextSchema(LIMITS.teamNameMaxLength).min(1);
const timeZoneSchema = createTextSchema(64).refine(isTimeZone, 'expected an IANA time zone name');
export const teamRoleSchema = z.enum(teamRoleEnum.enumValues).meta({ id: 'TeamRole' });

export const teamSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    sport: sportSchema,
    level: levelSchema,
    timeZone: z.string(),
    requiresApproval: z.boolean(),
    inviteCode: z.string().optional().describe('Only for owner and staff'),
    ownerId: idSchema,
    role: teamRoleSchema,
    memberCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Team' });

export const createTeamBodySchema = z
  .object({
    id: idSchema.optional().describe('Repeating the request with this id creates no second team'),
    name: teamNameSchema,
    sport: sportSchema,
    level: levelSchema,
    timeZone: timeZoneSchema.optional(),
  })
  .meta({ id: 'CreateTeamBody' });

export const updateTeamBodySchema = z
  .object({
    name: teamNameSchema,
    level: levelSchema,
    timeZone: timeZoneSchema,
    requiresApproval: z.boolean(),
  })
  .partial()
  .meta({ id: 'UpdateTeamBody' });

const inviteCodeSchema = createTextSchema(64)
  .overwrite((code) => code.replace(/[\s\p{Dash}\p{Format}]/gu, ''))
  .toUpperCase()
  .min(1);

export const joinTeamBodySchema = z.object({ code: inviteCodeSchema });

export const pendingJoinSchema = z
  .object({ teamId: idSchema, teamName: z.string(), requestedAt: timestampSchema })
  .meta({ id: 'PendingJoin' });

export const staffInviteSchema = z
  .object({ code: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'StaffInvite' });

export const staffInviteParamsSchema = idParamsSchema.extend({ code: inviteCodeSchema });

export const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });
export const transferTeamBodySchema = z.object({ userId: idSchema });

const namedUserSchema = z.object({ userId: idSchema, displayName: z.string() });

export const membershipSchema = namedUserSchema
  .extend({
    teamId: idSchema,
    role: teamRoleSchema,
    accountRole: userRoleSchema,
    jerseyNumber: z.int().nullable(),
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Membership' });

export const updateMemberBodySchema = z
  .object({
    role: z.enum(['staff', 'player']),
    jerseyNumber: z.int().min(0).max(LIMITS.jerseyNumberMax).nullable(),
  })
  .partial()
  .meta({ id: 'UpdateMemberBody' });

export const joinRequestSchema = namedUserSchema
  .extend({ requestedAt: timestampSchema })
  .meta({ id: 'JoinRequest' });
export const removedMemberSchema = namedUserSchema
  .extend({ removedAt: timestampSchema })
  .meta({ id: 'RemovedMember' });

export type Team = z.infer<typeof teamSchema>;
export type CreateTeamBody = z.infer<typeof createTeamBodySchema>;
export type UpdateTeamBody = z.infer<typeof updateTeamBodySchema>;
export type PendingJoin = z.infer<typeof pendingJoinSchema>;
export type StaffInvite = z.infer<typeof staffInviteSchema>;
export type Membership = z.infer<typeof membershipSchema>;
export type UpdateMemberBody = z.infer<typeof updateMemberBodySchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type RemovedMember = z.infer<typeof removedMemberSchema>;
