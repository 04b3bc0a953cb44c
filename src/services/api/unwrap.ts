import { parseApiError } from '@/services/api/api-error';

type ApiResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: unknown; response: Response };

/** Resolves to the body of a 2xx response and throws ApiError for any other status. */
export async function unwrap<Data>(
  request: Promise<ApiResult<Data>>,
): Promise<Exclude<Data, undefined>> {
  const { data, error, response } = await request;
  if (!response.ok) throw parseApiError(response.status, error);
  return data as Exclude<Data, undefined>;
}
