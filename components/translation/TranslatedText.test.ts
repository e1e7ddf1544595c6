import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '@/test/support/actions';
import { buildLines, LINE_TEXTS } from '@/test/support/factories';
import { launchPlayer } from '@/test/support/launchApp';

const FAILURE_MESSAGE = 'Translation unavailable, try again';

async function failTranslation() {
  const device = await launchPlayer({ settings: { targetLang: 'es' } });
  device.server.getFault = () => 'internalError';
  await pressButton('Translate');
  return device;
}

test("translates into the device's language by default", async () => {
  await launchPlayer({ languageTag: 'es-MX' });

  await pressButton('Translate');

  expect(screen.getByText('[es] I have lived here for years')).toBeOnTheScreen();
});

test('asks for a language first on an English phone', async () => {
  await launchPlayer();

  await pressButton('Translate');
  await typeText('Search languages', 'viet');
  await pressControl('radio', /Vietnamese/);

  expect(screen.getByText('[vi] I have lived here for years')).toBeOnTheScreen();
});

test('keeps the line visible beside the failure message', async () => {
  await failTranslation();

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: LINE_TEXTS[0] })).toBeOnTheScreen();
});

test('does not cache a failure', async () => {
  const device = await failTranslation();
  device.server.getFault = () => null;

  await pressButton('Translate');

  expect(screen.getByText('[es] I have lived here for years')).toBeOnTheScreen();
});

test('runs an Arabic translation right to left', async () => {
  await launchPlayer({ settings: { targetLang: 'ar' } });

  await pressButton('Translate');

  expect(screen.getByText(/^\[ar\]/)).toHaveStyle({ writingDirection: 'rtl' });
});

test('fetches the next 15 lines when translations are always shown', async () => {
  const lines = buildLines(Array.from({ length: 40 }, (_, index) => `Sentence ${index}`));

  const { server } = await launchPlayer({
    apiData: { lines },
    settings: { targetLang: 'es', showsTranslations: true },
  });

  expect(server.requestUrls.filter(({ pathname }) => pathname === '/translate')).toHaveLength(15);
});
