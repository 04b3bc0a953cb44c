import { z } from 'zod';

import { LIMITS } from '@/contracts/limits.gen';
import { zUser } from '@/contracts/zod.gen';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your e-mail address')
    .max(LIMITS.emailMaxLength, `Use at most ${LIMITS.emailMaxLength} characters`)
    .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, 'Enter an address like name@example.com'),
});

export const profileFormSchema = z.object({
  role: z.enum(zUser.shape.role.options, 'Choose coach or player'),
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name')
    .max(LIMITS.displayNameMaxLength, `Use at most ${LIMITS.displayNameMaxLength} characters`),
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
