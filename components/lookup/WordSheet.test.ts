import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, longPressWord, pressButton, pressControl } from '@/test/support/actions';
import { LINE_TEXTS } from '@/test/support/factories';
import { launchPlayer } from '@/test/support/launchApp';

async function launchOffline() {
  const device = await launchPlayer({ settings: { targetLang: 'es' } });
  await act(() => device.networkMonitor.setOnline(false));
}

describe('meanings', () => {
  test("shows a listed word's English meaning while offline", async () => {
    await launchOffline();

    await longPressWord('transformed');

    expect(screen.getByText('to change completely')).toBeOnTheScreen();
  });

  test('shows an error for an unlisted word while offline', async () => {
    await launchOffline();

    await longPressWord('residents');

    expect(screen.getByText(/^Couldn't look up this word/)).toBeOnTheScreen();
  });

  test("shows the dictionary's meaning of an unlisted word", async () => {
    await launchPlayer();

    await longPressWord('residents');

    expect(screen.getByText('someone who lives in a place')).toBeOnTheScreen();
  });

  test('translates a word that the dictionary lacks', async () => {
    await launchPlayer({ settings: { targetLang: 'es' } });

    await longPressWord('harbour');

    expect(screen.getByText('[es] harbour')).toBeOnTheScreen();
  });
});

describe('interaction', () => {
  test('pauses the video', async () => {
    const device = await launchPlayer();
    await pressButton('Play');

    await longPressWord('transformed');

    expect(device.getPlayer().state).toBe('paused');
  });

  test("opens from a line's screen reader action", async () => {
    await launchPlayer();

    await fireEvent(screen.getByRole('button', { name: LINE_TEXTS[1] }), 'accessibilityAction', {
      nativeEvent: { actionName: 'lookUp:transformed' },
    });

    expect(screen.getByRole('heading', { name: 'transform' })).toBeOnTheScreen();
  });

  test('speaks the headword', async () => {
    const device = await launchPlayer();
    await longPressWord('transformed');

    await pressButton('Hear transform');

    expect(device.speechSynthesizer.spokenTexts).toEqual(['transform']);
  });

  test('stops teaching the gesture once it is used', async () => {
    await launchPlayer();
    expect(screen.getByText('Hold any word to see its meaning.')).toBeOnTheScreen();

    await longPressWord('transformed');
    await pressButton('Close');

    expect(screen.queryByText('Hold any word to see its meaning.')).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('keeps the headword with both meanings and its source line', async () => {
    const { database } = await launchPlayer({ settings: { targetLang: 'es' } });
    await longPressWord('transformed');

    await pressButton('Add to my words');

    expect(await database.selectFirst('SELECT * FROM myWords')).toMatchObject({
      word: 'transform',
      meaning: '[es] transform',
      meaningEn: 'to change completely',
      sourceLineStartMs: 4000,
      sourceLineText: 'The old harbour has been transformed into a thriving market.',
      box: 'learning',
    });
  });

  test('keeps the sense that the learner picked', async () => {
    const { database } = await launchPlayer();
    await longPressWord('residents');
    await pressButton(/Other meanings/);
    await pressButton(/a doctor in training/);

    await pressButton('Add to my words');

    expect(await database.selectAll('SELECT meaningEn FROM myWords')).toEqual([
      { meaningEn: 'a doctor in training' },
    ]);
  });

  test('marks the saved word in the subtitles', async () => {
    await launchPlayer();
    await longPressWord('residents');

    await pressButton('Add to my words');

    expect(screen.getByText('residents')).toHaveStyle({ backgroundColor: '#ffdbca' });
  });

  test('reports a failed write and stays open', async () => {
    const device = await launchPlayer();
    await longPressWord('transformed');
    device.connection.isDiskFull = true;

    await pressButton('Add to my words');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to my words' })).toBeOnTheScreen();
  });
});

describe('the Words tab', () => {
  test('adds an entry to my words', async () => {
    const { database } = await launchPlayer();
    await pressControl('tab', 'Words (1)');

    await pressButton('Add to my words: transform');

    expect(await database.selectAll('SELECT word FROM myWords')).toEqual([{ word: 'transform' }]);
  });

  test("plays an entry's line and stops", async () => {
    const device = await launchPlayer();
    await pressControl('tab', 'Words (1)');

    await pressButton(/to change completely/);
    await advanceTime(6000);

    expect(device.getPlayer().getCurrentTime()).toBeCloseTo(7.15, 1);
  });
});
