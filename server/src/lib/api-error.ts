import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.js';

interface ApiErrorOptions {
  errors?: { path: string; message: string }[];
  headers?: Record<string, string | number>;
}

/** An expected refusal. The error handler sends it as `application/problem+json`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(detail);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}

/** For a rule that a route's schema cannot express. `path` is dot-separated: `blocks.0.minutes`. */
export function createValidationError(path: string, message: string): ApiError {
  return new ApiError('validation_failed', `${path}: ${message}`, { errors: [{ path, message }] });
}
