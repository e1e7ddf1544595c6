import type { ApiClient } from '@/lib/api/client';
import type { Database } from '@/lib/database/database';

/** What a function needs to read from the server and cache the result. */
export interface DataSources {
  apiClient: ApiClient;
  database: Database;
}
