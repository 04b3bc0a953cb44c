import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/contracts/api.gen';
import type { Session } from '@/services/account/session';
import { fetchWithTimeout } from '@/services/api/fetch-with-timeout';
import type { Adapters } from '@/types/adapters';

export type Api = Client<paths>;

interface ApiOptions {
  baseUrl: string;
  fetch: Adapters['fetch'];
  session: Pick<Session, 'getToken' | 'expire'>;
}

export function createApi({ baseUrl, fetch, session }: ApiOptions): Api {
  async function sendWithSession(request: Request): Promise<Response> {
    const token = session.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetchWithTimeout(fetch, request);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (response.status === 401 && token && token === session.getToken()) await session.expire();
    return response;
  }

  return createClient<paths>({ baseUrl, fetch: sendWithSession });
}
