import { z } from 'zod';

const problemSchema = z.object({
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).catch([]),
});

type FieldError = z.infer<typeof problemSchema>['errors'][number];

/** The `status` of a request that received no HTTP response. */
export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(detail);
  }
}

/** `body` is not a problem document when a proxy or a captive portal answered. */
export function parseApiError(status: number, body: unknown): ApiError {
  const { data: problem } = problemSchema.safeParse(body);
  return problem
    ? new ApiError(status, problem.code, problem.detail, problem.errors)
    : new ApiError(status, 'unexpected_response', `HTTP ${status} without a problem document`);
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** True when the resource was deleted or the caller may no longer read it. */
export function isUnavailableError(error: unknown): boolean {
  return hasStatus(error, 403, 404, 410);
}

/** True when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status >= 500 || hasStatus(error, NO_RESPONSE_STATUS, 429))
  );
}

/** True when the server rejected the request itself, so that a retry would fail too. */
export function isRefusalError(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error);
}
