import { z } from 'zod';

import type { ItemBody } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { createTextSchema } from '@/domain/text-schema';

type ItemDetails = Pick<ItemBody, 'title' | 'tags' | 'description'>;

/** Splits a typed list at commas, semicolons and hash signs. Repeats are dropped regardless of case. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,;\n，]|(?:^|\s)#/).map((tag) => tag.trim().replace(/\s+/g, ' '));
  return tags.filter(
    (tag, index) =>
      tag !== '' && tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}

/** The details that every item has, as typed: `tags` is one comma-separated text. */
export const itemDetailsSchema = z.object({
  title: createTextSchema(LIMITS.titleMaxLength).min(1, 'Enter a title'),
  tags: z
    .string()
    .refine(
      (text) => parseTags(text).length <= LIMITS.tagMaxCount,
      `Up to ${LIMITS.tagMaxCount} tags`,
    )
    .refine(
      (text) => parseTags(text).every((tag) => tag.length <= LIMITS.tagMaxLength),
      `A tag can have up to ${LIMITS.tagMaxLength} characters. Put commas between tags.`,
    ),
  description: createTextSchema(LIMITS.descriptionMaxLength),
});

export type ItemDetailsValues = z.infer<typeof itemDetailsSchema>;

export function toDetailsValues({ title, tags, description }: ItemDetails): ItemDetailsValues {
  return { title, tags: tags.join(', '), description };
}

/** Does not validate, so that a draft keeps whatever was typed. */
export function parseDetailsValues({ title, tags, description }: ItemDetailsValues): ItemDetails {
  return { title: title.trim(), tags: parseTags(tags), description: description.trim() };
}
