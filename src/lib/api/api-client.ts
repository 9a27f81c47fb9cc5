import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';

export type ApiClient = Client<paths>;

export function createApiClient(baseUrl: string, getInstallId: () => Promise<string>): ApiClient {
  const client = createClient<paths>({ baseUrl });
  client.use({
    async onRequest({ request }): Promise<Request> {
      request.headers.set('X-Install-Id', await getInstallId());
      return request;
    },
  });
  return client;
}
