import { z } from 'zod';
import { pushPlatformEnum } from '../../db/schema/notifications.js';
import { idSchema } from '../../lib/schemas.js';
import { itemTypeSchema } from '../items/schemas/content.js';

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'expected 1 to 1024 printable ASCII characters'),
  platform: z.enum(pushPlatformEnum.enumValues),
});

export const notificationSettingsSchema = z
  .object({ isMuted: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export const pushDataSchema = z
  .discriminatedUnion('subject', [
    z.object({ subject: z.literal('message'), teamId: idSchema }),
    z.object({ subject: z.literal('event'), teamId: idSchema, eventId: idSchema.optional() }),
    z.object({
      subject: z.literal('item'),
      teamId: idSchema,
      itemId: idSchema,
      itemType: itemTypeSchema,
    }),
    z.object({ subject: z.enum(['join', 'join_request']), teamId: idSchema }),
  ])
  .meta({ id: 'PushData', description: 'What a notification is about. FCM allows only strings' });

export type PushData = z.infer<typeof pushDataSchema>;
