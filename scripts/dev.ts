// `npm run dev` and, with --fixed-json, `npm run dev:app`.
import { once } from 'node:events';
import { createServer } from 'node:net';

import concurrently from 'concurrently';

import { DEV_API_PORT, DEV_APP_PORT } from '@/dev/ports';

import { EXPO_OFFLINE_ENVIRONMENT } from './expo';
import {
  exitWithMessage,
  getDevServerEnvironment,
  prepareDemoDatabase,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from './serverEnvironment';

async function requireFreePort(port: number, serviceName: string): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port}, which ${serviceName} needs, is in use. Find the process with "lsof -i :${port}", stop it, and try again.`,
    ),
  );
  await once(server.close(), 'close');
}

async function startDevelopment(usesFixedJson: boolean): Promise<void> {
  await requireFreePort(DEV_API_PORT, 'the API');
  await requireFreePort(DEV_APP_PORT, 'Expo');

  const env = getDevServerEnvironment();
  if (!usesFixedJson) prepareDemoDatabase(env);

  const fixedJsonServer = { command: 'tsx dev/fakeServer/main.ts', env };
  const apiServer = {
    command: `"${PYTHON_PATH}" -m uvicorn --factory dev.asgi:create_dev_app --host 0.0.0.0 --port ${DEV_API_PORT} --reload --no-access-log`,
    cwd: SERVER_DIRECTORY,
    env,
  };
  const expo = {
    command: `expo start dev --dev-client --port ${DEV_APP_PORT}`,
    env: EXPO_OFFLINE_ENVIRONMENT,
  };

  console.log(`Browser preview: http://localhost:${DEV_APP_PORT}`);
  const { result } = concurrently([usesFixedJson ? fixedJsonServer : apiServer, expo], {
    raw: true,
    killOthersOn: ['failure', 'success'],
  });
  await result.catch(() => process.exit(1));
}

void startDevelopment(process.argv.includes('--fixed-json'));
