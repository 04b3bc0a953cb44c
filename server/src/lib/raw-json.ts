import { randomUUID } from 'node:crypto';
import type { FastifySerializerCompiler } from 'fastify';
import { createSerializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

/** Valid JSON text that a response embeds without parsing it. `JSON.rawJSON` takes no objects. */
export class RawJson {
  constructor(readonly text: string) {}
}

/** Random and never sent, so no user's text can equal it. */
const MARKER = randomUUID();

/** Encodes a response through its zod schema and writes each `RawJson` in it verbatim. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = (route) => (data) => {
  const rawTexts: string[] = [];
  const replacer = (_key: string, value: unknown): unknown => {
    if (!(value instanceof RawJson)) return value;
    rawTexts.push(value.text);
    return MARKER;
  };
  const json = createSerializerCompiler({ replacer })(route)(data);
  if (rawTexts.length === 0) return json;
  return json
    .split(`"${MARKER}"`)
    .map((part, index) => part + (rawTexts[index] ?? ''))
    .join('');
};
