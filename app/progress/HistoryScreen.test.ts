import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton } from '@/test/support/actions';
import { buildVideo } from '@/test/support/factories';
import { launchPlayer } from '@/test/support/launchApp';

async function watchVideo(durationMs) {
  await launchPlayer({ apiData: { videos: [buildVideo({ durationSec: 16 })] } });
  await pressButton('Play');
  await advanceTime(durationMs);
  await pressButton('Back');
}

test('lists a started video with the time to resume from', async () => {
  await watchVideo(8000);

  await openTab('Me');
  await pressButton(/^History/);

  expect(screen.getByText('Resume from 0:08')).toBeOnTheScreen();
});

test("shows the watched share on the video's card", async () => {
  await watchVideo(8000);

  await openTab('Browse');

  expect(screen.getByRole('progressbar', { name: 'Watched' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test("counts a finished video on its playlist's card", async () => {
  await watchVideo(16_000);

  await openTab('Browse');

  expect(screen.getByText('1 of 1 video')).toBeOnTheScreen();
});
