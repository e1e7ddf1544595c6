import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@/test/support/actions';
import { buildLines, LINE_TEXTS } from '@/test/support/factories';
import { launchPlayer } from '@/test/support/launchApp';

test("check 2: the highlighted line changes within 300 ms of each line's start", async () => {
  const device = await launchPlayer();
  await pressButton('Play');

  const highlightedTexts = [];
  for (const line of buildLines()) {
    await advanceTime(line.startMs - device.getPlayer().getTimeMs());
    highlightedTexts.push(screen.getByRole('button', { selected: true }).props.accessibilityLabel);
  }

  expect(highlightedTexts).toEqual(LINE_TEXTS);
});
