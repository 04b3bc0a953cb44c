import { z } from 'zod';
import {
  type MessageErrorFrame,
  type MessageSendFrame,
  messageSendFrameSchema,
  type ServerFrame,
} from '../schemas.js';

const clientIdHolderSchema = z.object({ clientId: z.string().max(100) });

/** Returns bytes, so that a frame for a whole team is serialized and UTF-8 encoded once. */
export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the valid frame, or the error frame that answers it. */
export function decodeFrame(text: string): MessageSendFrame | MessageErrorFrame {
  const json = parseJson(text);
  const result = messageSendFrameSchema.safeParse(json);
  if (result.success) return result.data;

  const { issues } = result.error;
  const isTooLong = issues.some(({ code, path }) => code === 'too_big' && path[0] === 'body');
  return {
    type: 'message:error',
    clientId: clientIdHolderSchema.safeParse(json).data?.clientId ?? null,
    code: isTooLong ? 'message_too_long' : 'validation_failed',
    detail: issues
      .map(({ path, message }) => `${path.join('.') || '(root)'}: ${message}`)
      .join('; '),
  };
}
