import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '@/test/support/actions';
import { VIDEO_TITLE } from '@/test/support/factories';
import { launchApp, launchPlayer, restartApp } from '@/test/support/launchApp';

async function openWithFavouriteVideo(options) {
  const device = await launchPlayer(options);
  await pressControl('switch', 'Favourite');
  await restartApp(device);
  await openTab('Favourites');
}

function removeWithScreenReader() {
  return fireEvent(screen.getByRole('button', { name: /^Your hometown/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
}

test('lists a favourite video after a restart', async () => {
  await openWithFavouriteVideo();

  expect(screen.getByText(VIDEO_TITLE)).toBeOnTheScreen();
});

test('removes a favourite through the screen reader action', async () => {
  await openWithFavouriteVideo();

  await removeWithScreenReader();

  expect(screen.getByText('No favourite videos yet')).toBeOnTheScreen();
});

test('Undo restores a removed favourite', async () => {
  await openWithFavouriteVideo();
  await removeWithScreenReader();

  await pressButton('Undo');

  expect(screen.getByText(VIDEO_TITLE)).toBeOnTheScreen();
});

test('keeps the favourite of a removed video, marked as unavailable', async () => {
  await openWithFavouriteVideo({
    prepare: ({ playerBehaviour }) => (playerBehaviour.errorCode = 100),
  });

  expect(
    screen.getByRole('button', { name: 'Your hometown, No longer available' }),
  ).toBeOnTheScreen();
});

test('lists a favourite playlist under Playlists', async () => {
  await launchApp();
  await openTab('Browse');
  await pressButton(/Speaking in 14 days/);
  await pressControl('switch', 'Favourite');
  await pressButton('Back');

  await openTab('Favourites');
  await pressControl('tab', 'Playlists');

  expect(screen.getByText('Speaking in 14 days')).toBeOnTheScreen();
});
