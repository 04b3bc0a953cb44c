import { z } from 'zod';
import { audienceEnum } from '../../db/schema/shares.js';
import { idSchema, levelSchema, sportSchema, timestampSchema } from '../../lib/schemas.js';
import { itemTypeSchema } from '../items/schemas/content.js';

const audienceSchema = z.enum(audienceEnum.enumValues).meta({ id: 'Audience' });

const itemFields = { itemType: itemTypeSchema, itemId: idSchema };

const teamShareBodySchema = z.object({
  ...itemFields,
  audience: z.enum(['staff', 'team']),
  teamId: idSchema,
});

const publicShareBodySchema = z.object({
  ...itemFields,
  audience: z.literal('public'),
  level: levelSchema,
  hasVideoConsent: z
    .boolean()
    .optional()
    .describe('Confirms that everyone in the video, or their guardian, agreed to publication.'),
});

export const shareBodySchema = z
  .discriminatedUnion('audience', [teamShareBodySchema, publicShareBodySchema])
  .meta({ id: 'ShareBody' });

export const shareSchema = z
  .object({
    id: z.uuid(),
    ...itemFields,
    teamId: z.uuid().nullable(),
    audience: audienceSchema,
    level: levelSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Share' });

const sharedChildSchema = z
  .object({
    id: z.uuid(),
    itemType: itemTypeSchema,
    title: z.string().nullable().describe('Null when the caller may not read the child.'),
    visibility: z
      .enum(['visible', 'coaches_only', 'needs_own_share', 'not_publishable'])
      .meta({ id: 'ChildVisibility' }),
  })
  .meta({
    id: 'SharedChild',
    description: 'What a share of the parent with audience team or public shows of this child.',
  });

const sharingParentSchema = z
  .object({ id: z.uuid(), itemType: itemTypeSchema, title: z.string(), audience: audienceSchema })
  .meta({
    id: 'SharingParent',
    description: 'A shared plan or playlist from which the item inherits access.',
  });

const destinationFields = {
  share: shareSchema.nullable(),
  children: z.array(sharedChildSchema),
  parents: z.array(sharingParentSchema),
};

const teamSharingSchema = z
  .object({
    teamId: z.uuid(),
    teamName: z.string(),
    sport: sportSchema,
    level: levelSchema,
    coachCount: z.int(),
    playerCount: z.int(),
    ...destinationFields,
  })
  .meta({ id: 'TeamSharing' });

const publicSharingSchema = z
  .object({
    refusal: z.enum(['clip_not_publishable', 'item_taken_down']).nullable(),
    needsVideoConsent: z
      .boolean()
      .describe('It has video that stays out of Discover until a share with hasVideoConsent.'),
    ...destinationFields,
  })
  .meta({ id: 'PublicSharing' });

export const itemSharingSchema = z
  .object({
    teams: z.array(teamSharingSchema).describe('The teams whose share the caller may change.'),
    discover: publicSharingSchema.nullable().describe('Null unless the caller owns the item.'),
  })
  .meta({ id: 'ItemSharing' });

export type ShareBody = z.infer<typeof shareBodySchema>;
export type TeamShareBody = z.infer<typeof teamShareBodySchema>;
export type PublicShareBody = z.infer<typeof publicShareBodySchema>;
export type Share = z.infer<typeof shareSchema>;
export type SharedChild = z.infer<typeof sharedChildSchema>;
export type TeamSharing = z.infer<typeof teamSharingSchema>;
export type ItemSharing = z.infer<typeof itemSharingSchema>;
