import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Config } from '../config.js';
import { unwrapQueryError } from '../db/errors.js';

/** Logs the route pattern and not the URL, which can contain a signature or a feed token. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}

/** Omits query parameters and PostgreSQL's `detail`, both of which contain users' data. */
function serializeError(error: Error): {
  type: string;
  message: string;
  stack: string;
  code: unknown;
} {
  const cause = unwrapQueryError(error);
  const source = cause instanceof Error ? cause : new Error(String(cause));
  const code = 'code' in source ? source.code : undefined;
  return { type: source.name, message: source.message, stack: source.stack ?? '', code };
}

export function createLoggerOptions(
  config: Config,
  stream?: { write: (line: string) => void },
): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream,
    serializers: { req: serializeRequest, err: serializeError },
  };
}
