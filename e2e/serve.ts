// Serves a production build of the dev entry, and the real API on a database of its own.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { prepareDemoDatabase, PYTHON_PATH, SERVER_DIRECTORY } from '@/scripts/serverEnvironment';

import { E2E_API_PORT, E2E_API_URL, E2E_SERVER_ENVIRONMENT } from './environment';
import { buildPreview, servePreview } from './preview';

const HEALTH_POLL_INTERVAL_MS = 200;

async function isApiReady(): Promise<boolean> {
  const response = await fetch(`${E2E_API_URL}/health`).catch(() => null);
  return response?.ok ?? false;
}

async function startServers(): Promise<void> {
  prepareDemoDatabase(E2E_SERVER_ENVIRONMENT);
  buildPreview();

  const uvicornArguments = [
    '--factory',
    'dev.asgi:create_dev_app',
    '--port',
    String(E2E_API_PORT),
    '--log-level',
    'warning',
  ];
  spawn(PYTHON_PATH, ['-m', 'uvicorn', ...uvicornArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...E2E_SERVER_ENVIRONMENT },
    stdio: 'inherit',
  }).on('exit', (exitCode) => process.exit(exitCode));
  while (!(await isApiReady())) await sleep(HEALTH_POLL_INTERVAL_MS);

  servePreview();
}

void startServers();
