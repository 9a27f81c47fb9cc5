import { ApiError } from '@/lib/api/request-data';

import { createErrorResponse, type FakeServer } from '../fake-server';
import type { FakeSyncServer } from './fake-sync-server';

/** Serves `syncServer` through the app's API client. */
export function addSyncRoutes(server: FakeServer, syncServer: FakeSyncServer): void {
  const { syncApi } = syncServer.connect();

  function setRoute(route: string, handle: (request: Request) => Promise<unknown>): void {
    server.setRoute(route, async (request) => {
      try {
        return (await handle(request)) ?? new Response(null, { status: 204 });
      } catch (error) {
        if (error instanceof ApiError && error.status) return createErrorResponse(error.status);
        throw error;
      }
    });
  }

  setRoute('GET /sync', ({ url }) => syncApi.pullRecords(new URL(url).searchParams.get('since')));
  setRoute('PUT /sync', async (request) => {
    const { records, sentAt } = await request.json();
    return syncApi.pushRecords(records, sentAt);
  });
  setRoute('DELETE /sync', syncApi.deleteGroup);
  setRoute('PUT /sync/devices/current', async (request) =>
    syncApi.registerDevice(await request.json()),
  );
}
