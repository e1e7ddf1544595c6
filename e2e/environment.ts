import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const E2E_API_PORT = 8010;
export const E2E_APP_PORT = 8091;
export const E2E_API_URL = `http://127.0.0.1:${E2E_API_PORT}`;
export const E2E_APP_URL = `http://127.0.0.1:${E2E_APP_PORT}`;

export const PHONE_VIEWPORTS = {
  usual: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
};

const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///clipband');
databaseUrl.pathname = '/clipband_e2e';

export const E2E_SERVER_ENVIRONMENT = { DATABASE_URL: databaseUrl.href, DEV_API_URL: E2E_API_URL };

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
};
