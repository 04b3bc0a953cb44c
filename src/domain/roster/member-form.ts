import { z } from 'zod';

import { LIMITS } from '@/contracts/limits.gen';

const JERSEY_NUMBER_MESSAGE = `Enter a number from 0 to ${LIMITS.jerseyNumberMax}`;

export const memberFormSchema = z.object({
  role: z.enum(['staff', 'player']).optional(),
  jerseyNumber: z
    .string()
    .overwrite((text) => text.trim().replace(/^#\s*/, ''))
    .regex(/^\d*$/, JERSEY_NUMBER_MESSAGE)
    .transform((digits) => (digits === '' ? null : Number(digits)))
    .pipe(z.number().max(LIMITS.jerseyNumberMax, JERSEY_NUMBER_MESSAGE).nullable()),
});
