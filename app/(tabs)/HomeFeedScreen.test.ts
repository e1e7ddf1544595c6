import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@/test/support/actions';
import { buildVideo, VIDEO_TITLE } from '@/test/support/factories';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { setAppState } from '@/test/support/systemEvents';

const NEW_VIDEO = buildVideo({
  id: 'published01',
  title: 'Just published',
  updatedAt: '2027-01-08T00:00:00.000Z',
});

async function announceChange(device) {
  await act(() => device.catalogueUpdates.emitChange());
  await advanceTime();
}

test('titles the first row "New today" when a video was published today', async () => {
  await launchApp();

  expect(screen.getByRole('heading', { name: 'New today' })).toBeOnTheScreen();
});

test('titles the first row "Latest" on a day with no new video', async () => {
  await launchApp({
    apiData: { videos: [buildVideo({ publishedAt: '2027-01-01T00:00:00.000Z' })] },
  });

  expect(screen.getByRole('heading', { name: 'Latest' })).toBeOnTheScreen();
});

test("names a card by the video's title, band, duration and pace", async () => {
  await launchApp();

  expect(
    screen.getAllByRole('button', {
      name: 'Your hometown, Band 6–7, 1:00, Speaking · steady pace',
    }),
  ).toHaveLength(2);
});

test('says so when no video is embeddable', async () => {
  await launchApp({ apiData: { videos: [buildVideo({ embeddable: false })] } });

  expect(screen.getByText('No videos yet')).toBeOnTheScreen();
});

test('"See all" opens Browse with the category selected', async () => {
  await launchApp();

  await pressButton('See all: Skills');

  expect(screen.getByRole('button', { name: 'Remove filter: Skills' })).toBeOnTheScreen();
});

test('pull to refresh shows new videos', async () => {
  const device = await launchApp();
  device.server.data.videos.unshift(NEW_VIDEO);

  await act(() => screen.getByTestId('home-feed').props.refreshControl.props.onRefresh());
  await advanceTime();

  expect(screen.getAllByText('Just published')).toHaveLength(2);
});

describe('server faults', () => {
  test.each(['down', 'slow', 'internalError', 'captivePortal'])(
    'keeps the cached videos and says why when the server is %s',
    async (fault) => {
      const device = await launchApp();
      device.server.getFault = () => fault;

      await restartApp(device);
      await advanceTime(10_000);

      expect(screen.getAllByText(VIDEO_TITLE)).toHaveLength(2);
      expect(
        screen.getByText("Couldn't reach Clipband. Showing your saved list."),
      ).toBeOnTheScreen();
    },
  );

  test('shows the cached videos before the server answers', async () => {
    const device = await launchApp();
    device.server.getFault = () => 'slow';

    await restartApp(device);

    expect(screen.getAllByText(VIDEO_TITLE)).toHaveLength(2);
  });

  test('Retry loads the videos after a failed first launch', async () => {
    const device = await launchApp({ prepare: ({ server }) => (server.getFault = () => 'down') });
    device.server.getFault = () => null;

    await pressButton('Retry');

    expect(screen.getAllByText(VIDEO_TITLE)).toHaveLength(2);
  });
});

describe('live updates', () => {
  test('shows an announced video only after "New videos" is pressed', async () => {
    const device = await launchApp();
    device.server.data.videos.unshift(NEW_VIDEO);

    await announceChange(device);
    expect(screen.queryByText('Just published')).not.toBeOnTheScreen();

    await pressButton('New videos');
    expect(screen.getAllByText('Just published')).toHaveLength(2);
  });

  test('offers nothing for a change that adds no video', async () => {
    const device = await launchApp();

    await announceChange(device);

    expect(screen.queryByRole('button', { name: 'New videos' })).not.toBeOnTheScreen();
  });

  test('disconnects in the background', async () => {
    const device = await launchApp();

    await setAppState('background');

    expect(device.catalogueUpdates.listeners.size).toBe(0);
  });
});
