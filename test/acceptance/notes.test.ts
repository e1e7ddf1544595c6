import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressElement, typeText } from '@/test/support/actions';
import { launchPlayer, PLAYER_URL } from '@/test/support/launchApp';

test('check 10: the list follows a created, edited and deleted note, which opens its video', async () => {
  const device = await launchPlayer({ url: `${PLAYER_URL}?t=7` });
  await pressButton('Notes');

  await pressButton('New note');
  await typeText('Note', 'Useful phrase');
  await pressButton('Save note');
  expect(screen.getByText('Useful phrase')).toBeOnTheScreen();

  await pressButton('Edit note: Useful phrase');
  await typeText('Note', 'Edited phrase');
  await pressButton('Save note');
  expect(screen.getByText('Edited phrase')).toBeOnTheScreen();

  await pressElement(screen.getByText('Edited phrase'));
  await advanceTime(100);
  expect(device.playerPages[1].player.getCurrentTime()).toBe(7);

  await pressButton('Back');
  await pressButton('Edit note: Edited phrase');
  await pressButton('Delete note');
  await pressButton('Delete');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});
