import { createApiClient } from '@/lib/api/client';
import { createDatabase } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrateDatabase';
import type { FakeApiData } from '@/test/fakes/fakeApiData';
import { FakeApiServer } from '@/test/fakes/fakeApiServer';
import { FakeNetworkMonitor } from '@/test/fakes/fakeNetworkMonitor';
import { InMemorySqlConnection } from '@/test/fakes/inMemorySqlConnection';

import { buildApiData } from './factories';

/** A migrated database and an API client on the fake server, with the fakes behind them. */
export async function createTestDataSources(apiData: Partial<FakeApiData> = {}) {
  const server = new FakeApiServer(buildApiData(apiData));
  const networkMonitor = new FakeNetworkMonitor();
  const apiClient = createApiClient(
    'http://api.test',
    networkMonitor.guardFetch((request) => server.handleRequest(request)),
  );
  const connection = await InMemorySqlConnection.open();
  const database = createDatabase(connection);
  await migrateDatabase(database);
  return { apiClient, database, connection, server, networkMonitor };
}
