import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';

import { createDatabase, type Database } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrateDatabase';
import type { DataSources } from '@/lib/dataSources';
import type { Services } from '@/lib/services/services';
import { hydrateFavourites } from '@/stores/favouritesStore';
import { hydrateSettings } from '@/stores/settingsStore';
import { fontSources } from '@/theme/fonts';

import { useServices } from './useServices';

async function openMigratedDatabase(services: Services): Promise<Database> {
  const database = createDatabase(await services.openDatabase());
  await migrateDatabase(database);
  return database;
}

/** Loads what the first screen needs from the phone. It sends no request. */
export function useStartup(): UseQueryResult<DataSources> {
  const services = useServices();
  return useQuery({
    queryKey: ['startup'],
    staleTime: 'static',
    queryFn: async () => {
      const [database] = await Promise.all([
        openMigratedDatabase(services),
        hydrateSettings(),
        hydrateFavourites(),
        loadFonts(fontSources),
      ]);
      return { apiClient: services.apiClient, database };
    },
  });
}
