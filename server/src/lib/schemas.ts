import { z } from 'zod';
import { levelEnum, sportEnum } from '../db/schema/teams.js';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.js';

/** PostgreSQL stores neither NUL characters nor, in JSON, lone surrogates. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Trimmed, storable text that may be empty. Chain `.min(1)` for required text. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).trim().max(maxLength);
}

/** Lower-cased as PostgreSQL returns it, so that ids can be compared with `===`. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** ISO 8601 on the wire and a `Date` in handlers, for requests and responses. */
export const timestampSchema = z.codec(z.iso.datetime({ offset: true }), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const noContentSchema = z.undefined().describe('No content');

export const sportSchema = z.enum(sportEnum.enumValues).meta({ id: 'Sport' });
export const levelSchema = z.enum(levelEnum.enumValues).meta({ id: 'Level' });

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const problemSchema = z
  .object({
    status: z.int(),
    code: errorCodeSchema,
    detail: z.string(),
    requestId: z.string(),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
