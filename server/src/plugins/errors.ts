import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import {
  hasZodFastifySchemaValidationErrors,
  isResponseSerializationError,
} from 'fastify-type-provider-zod';
import { getSqlState, isDatabaseUnavailable, SQL_STATE } from '../db/errors.js';
import { ApiError } from '../lib/api-error.js';
import type { Problem } from '../lib/schemas.js';

const MAX_REPORTED_ISSUE_COUNT = 20;
const CONFLICT_SQL_STATES = new Set<string | undefined>([
  SQL_STATE.foreignKeyViolation,
  SQL_STATE.uniqueViolation,
  SQL_STATE.deadlockDetected,
]);
// Class 22 is a value that its column cannot hold, such as the year 0.
const DATA_EXCEPTION_CLASS = '22';

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  if (hasZodFastifySchemaValidationErrors(error as unknown)) {
    const errors = (error.validation ?? []).slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => ({
      path: issue.instancePath.slice(1).replaceAll('/', '.'),
      message: issue.message ?? 'is invalid',
    }));
    const summary = errors.map(({ path, message }) => `${path || '(root)'}: ${message}`).join('; ');
    return new ApiError('validation_failed', `Invalid ${error.validationContext}. ${summary}`, {
      errors,
    });
  }

  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('validation_failed', error.message);
  }

  const sqlState = getSqlState(error);
  if (sqlState?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError('validation_failed', `A value cannot be stored (SQLSTATE ${sqlState})`);
  }
  if (CONFLICT_SQL_STATES.has(sqlState)) {
    return new ApiError(
      'conflict',
      `A concurrent change conflicts with this one (SQLSTATE ${sqlState})`,
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unreachable', {
      headers: { 'retry-after': 5 },
    });
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, options } = convertToApiError(error, request);
  if (statusCode >= 500) {
    const issues = isResponseSerializationError(error) ? error.cause.issues : undefined;
    request.log.error({ err: error, issues }, 'Request failed');
  }

  const problem: Problem = {
    status: statusCode,
    code,
    detail: message,
    requestId: request.id,
    errors: options.errors,
  };
  void reply
    .code(statusCode)
    .headers(options.headers ?? {})
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}

export const errorsPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
});
