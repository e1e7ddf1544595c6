import { execFileSync } from 'node:child_process';

/** Keeps the Expo CLI from needing its hosted services. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function runExpoExport(exportArguments: string[], apiUrl: string): void {
  execFileSync('npx', ['expo', 'export', ...exportArguments], {
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
