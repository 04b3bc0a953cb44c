import { z } from 'zod';

import { LEVELS, SPORTS } from '@/constants/teams';
import { LIMITS } from '@/contracts/limits.gen';

export const teamFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter the team’s name')
    .max(LIMITS.teamNameMaxLength, `Use at most ${LIMITS.teamNameMaxLength} characters`),
  sport: z.enum(SPORTS, 'Choose a sport'),
  level: z.enum(LEVELS, 'Choose a level'),
});

export type TeamForm = z.infer<typeof teamFormSchema>;

export const joinFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase())
    .pipe(
      z
        .string()
        .length(
          LIMITS.inviteCodeLength,
          `A code has ${LIMITS.inviteCodeLength} letters and numbers`,
        ),
    ),
});

export const jerseyNumberSchema = z
  .string()
  .trim()
  .regex(/^#?\d*$/, `Enter a number from 0 to ${LIMITS.jerseyNumberMax}`)
  .transform((text) => (/\d/.test(text) ? Number(text.replace('#', '')) : null))
  .pipe(
    z
      .number()
      .max(LIMITS.jerseyNumberMax, `Enter a number from 0 to ${LIMITS.jerseyNumberMax}`)
      .nullable(),
  );
