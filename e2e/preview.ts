import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { runExpoExport } from '@/scripts/expo';

import { E2E_API_URL, E2E_APP_PORT } from './environment';

const BUILD_DIRECTORY = path.resolve('dev/dist');

export function buildPreview(): void {
  runExpoExport(
    ['--platform', 'web', '--source-maps', '--output-dir', BUILD_DIRECTORY, 'dev'],
    E2E_API_URL,
  );
}

export function servePreview(): Server {
  return createServer(sirv(BUILD_DIRECTORY, { single: true, etag: true })).listen(
    E2E_APP_PORT,
    '127.0.0.1',
  );
}
