import { createContext } from 'react';

import type { Database } from '@/lib/database/database';
import type { DataSources } from '@/lib/dataSources';

import { useRequiredContext } from './useRequiredContext';

export const DataSourcesContext = createContext<DataSources | null>(null);

export function useDataSources(): DataSources {
  return useRequiredContext(DataSourcesContext, 'DataSourcesContext');
}

export function useDatabase(): Database {
  return useDataSources().database;
}
