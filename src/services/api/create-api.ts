import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/contracts/api.gen';
import type { Session } from '@/services/account/session';
import { ApiError, NO_RESPONSE_STATUS } from '@/services/api/api-error';
import { fetchWithTimeout } from '@/services/api/fetch-with-timeout';
import type { Adapters } from '@/types/adapters';

export type Api = Client<paths>;

interface ApiOptions {
  baseUrl: string;
  fetch: Adapters['fetch'];
  session: Pick<Session, 'getToken' | 'expireToken'>;
}

export function createApi({ baseUrl, fetch, session }: ApiOptions): Api {
  async function sendWithSession(request: Request): Promise<Response> {
    const token = session.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetchWithTimeout(fetch, request);
    if (!token) return response;
    // A late response belongs to the previous user: it must not reach the next user's cache.
    if (token !== session.getToken()) {
      throw new ApiError(
        NO_RESPONSE_STATUS,
        'session_changed',
        'The session token changed during the request',
      );
    }
    if (response.status === 401) await session.expireToken();
    return response;
  }

  return createClient<paths>({ baseUrl, fetch: sendWithSession });
}
