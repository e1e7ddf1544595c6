import path from 'node:path';

import { expect, test } from '@playwright/test';

import { getControl, openApp, pressButton } from '@/e2e/actions';
import { E2E_SERVER_ENVIRONMENT } from '@/e2e/environment';
import { runPythonModule } from '@/scripts/serverEnvironment';

const videoId = String(Date.now()).slice(-11);

test.afterEach(() => {
  runPythonModule(['dev', 'videos', 'withdraw', videoId], E2E_SERVER_ENVIRONMENT);
});

test('a subtitle file imported by the command reaches the open app and plays in step', async ({
  page,
}) => {
  const subtitlePath = path.resolve('e2e/fixtures/library-tour.vtt');
  const highlightedLine = page.locator('[role="button"][aria-selected="true"]');
  await openApp(page);
  await getControl(page, 'button', /your hometown/).waitFor();

  runPythonModule(
    ['dev', 'videos', 'add', videoId, '--subtitles', subtitlePath, '--category', 'tips'],
    E2E_SERVER_ENVIRONMENT,
  );
  await pressButton(page, 'New videos');
  await pressButton(page, new RegExp(videoId));
  await pressButton(page, 'Play');

  await expect(highlightedLine).toHaveAccessibleName('Welcome to the city library.');
  await expect(highlightedLine).toHaveAccessibleName('The tour starts at nine.');
});
