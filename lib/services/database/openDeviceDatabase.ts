import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database/database';

export async function openDeviceDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync('clipband.db');
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return connection;
}
