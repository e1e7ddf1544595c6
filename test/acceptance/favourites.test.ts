import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '@/test/support/actions';
import { VIDEO_TITLE } from '@/test/support/factories';
import { launchPlayer } from '@/test/support/launchApp';

test("check 11: a swiped favourite disappears, and the Player's toggle shows off", async () => {
  await launchPlayer();
  await pressControl('switch', 'Favourite');
  await pressButton('Back');
  await openTab('Favourites');

  await fireEvent(screen.getByText(VIDEO_TITLE), 'swipeableOpen');
  expect(screen.queryByText(VIDEO_TITLE)).not.toBeOnTheScreen();

  await openTab('Browse');
  await pressButton(new RegExp(VIDEO_TITLE));
  expect(screen.getByRole('switch', { name: 'Favourite' })).not.toBeChecked();
});
