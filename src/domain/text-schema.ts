import { z } from 'zod';

export function describeMaxLength(maxLength: number): string {
  return `Up to ${maxLength.toLocaleString('en')} characters`;
}

/** A form's text field: trimmed, with the error message for exceeding `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, describeMaxLength(maxLength));
}
