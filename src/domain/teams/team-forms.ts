import { z } from 'zod';

import { LEVELS, SPORTS } from '@/constants/teams';
import { LIMITS } from '@/contracts/limits.gen';
import { createTextSchema } from '@/domain/text-schema';

export const teamFormSchema = z.object({
  name: createTextSchema(LIMITS.teamNameMaxLength).min(1, 'Enter the team’s name'),
  sport: z.enum(SPORTS, 'Choose a sport'),
  level: z.enum(LEVELS, 'Choose a level'),
});

export type TeamForm = z.infer<typeof teamFormSchema>;

/** `text` is a typed code, or a pasted invitation whose link ends in the code. */
function extractInviteCode(text: string): string {
  const code = /\/join\/(\w+)/.exec(text)?.[1] ?? text;
  return code.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}

export const joinFormSchema = z.object({
  code: z
    .string()
    .transform(extractInviteCode)
    .pipe(
      z
        .string()
        .length(
          LIMITS.inviteCodeLength,
          `A code has ${LIMITS.inviteCodeLength} letters and numbers`,
        ),
    ),
});
