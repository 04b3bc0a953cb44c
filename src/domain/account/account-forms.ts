import { z } from 'zod';

import { LIMITS } from '@/contracts/limits.gen';
import { zUser } from '@/contracts/zod.gen';
import { createTextSchema } from '@/domain/text-schema';

export const emailFormSchema = z.object({
  email: createTextSchema(LIMITS.emailMaxLength)
    .min(1, 'Enter your e-mail address')
    .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, 'Enter an address like name@example.com'),
});

export const profileFormSchema = z.object({
  role: z.enum(zUser.shape.role.options, 'Choose coach or player'),
  displayName: createTextSchema(LIMITS.displayNameMaxLength).min(1, 'Enter your name'),
});

export type ProfileForm = z.infer<typeof profileFormSchema>;

export const DELETE_CONFIRMATION_WORD = 'DELETE';

export const deleteConfirmationSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (text) => text === DELETE_CONFIRMATION_WORD,
      `That isn’t the word ${DELETE_CONFIRMATION_WORD}`,
    ),
});
