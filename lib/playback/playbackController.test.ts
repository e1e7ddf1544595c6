import { startPlayback } from '@/test/support/playback';

describe('highlight', () => {
  test("changes at a line's start, between two time reports", () => {
    const { controller, player, getState } = startPlayback();
    controller.playVideo();
    jest.advanceTimersByTime(500);

    jest.advanceTimersByTime(3999 - player.getTimeMs());
    expect(getState().activeLineIndex).toBe(0);
    jest.advanceTimersByTime(2);
    expect(getState().activeLineIndex).toBe(1);
  });

  test('follows the playback rate', () => {
    const { controller, getState } = startPlayback();
    controller.setRate(1.5);
    controller.playVideo();

    jest.advanceTimersByTime(2700);

    expect(getState().activeLineIndex).toBe(1);
  });

  test('waits during a pre-roll ad', () => {
    const { controller, getState } = startPlayback({ preRollAdMs: 5000 });
    controller.playVideo();

    jest.advanceTimersByTime(5500);

    expect(getState().activeLineIndex).toBeNull();
  });

  test('waits during buffering', () => {
    const { controller, player, getState } = startPlayback();
    controller.playVideo();
    jest.advanceTimersByTime(3900);

    player.simulateBuffering(3000);
    jest.advanceTimersByTime(2900);

    expect(getState().activeLineIndex).toBe(0);
  });

  test.each([
    ['stale times after a slow seek', { seekDelayMs: 800 }],
    ['a seek that lands on an earlier keyframe', { seekErrorMs: 2000 }],
  ])('does not move back for %s', (_description, behaviour) => {
    const { controller, highlightedIndexes } = startPlayback(behaviour);
    controller.playVideo();
    jest.advanceTimersByTime(1500);

    controller.seekToLine(2);
    jest.advanceTimersByTime(6000);

    expect(highlightedIndexes).toEqual([0, 2, 3]);
  });

  test("follows a drag on the paused player's own progress bar", () => {
    const { controller, player, getState } = startPlayback();
    controller.playVideo();
    jest.advanceTimersByTime(1500);
    controller.pauseVideo();
    jest.advanceTimersByTime(100);

    player.seekTo(8);
    jest.advanceTimersByTime(500);

    expect(getState().activeLineIndex).toBe(2);
  });
});

describe('playing one line', () => {
  test.each([0.5, 1, 1.5])('pauses at the padded end at rate %d', (rate) => {
    const { controller, player } = startPlayback();
    controller.setRate(rate);

    controller.playLines(1);
    jest.advanceTimersByTime(10_000);

    expect(player.getTimeMs()).toBeCloseTo(7150, -1.3);
  });

  test('keeps the line highlighted although the padding enters the next', () => {
    const { controller, highlightedIndexes } = startPlayback();

    controller.playLines(1);
    jest.advanceTimersByTime(10_000);

    expect(highlightedIndexes).toEqual([1]);
  });

  test('is not ended by stale times from beyond its end', () => {
    const { controller, player } = startPlayback({ seekDelayMs: 800 });
    controller.playLines(1);
    jest.advanceTimersByTime(10_000);

    controller.playLines(1);
    jest.advanceTimersByTime(2000);

    expect(player.state).toBe('playing');
  });

  test('is not ended by the time that an ad takes', () => {
    const { controller, player } = startPlayback({ preRollAdMs: 8000 });

    controller.playLines(1);
    jest.advanceTimersByTime(9000);

    expect(player.state).toBe('playing');
  });

  test('resolves to true when the video ends inside the padding', async () => {
    const { controller } = startPlayback({ durationMs: 13_000 });

    const result = controller.playLines(3);
    jest.advanceTimersByTime(5000);

    expect(await result).toBe(true);
  });

  test('resolves to false when another seek interrupts it', async () => {
    const { controller } = startPlayback();

    const result = controller.playLines(1);
    controller.seekToLine(3);

    expect(await result).toBe(false);
  });
});

describe('line modes', () => {
  test('repeat keeps playing the same line', () => {
    const { controller, player, highlightedIndexes } = startPlayback();
    controller.seekToLine(1);

    controller.setRepeating(true);
    jest.advanceTimersByTime(12_000);

    expect({ highlightedIndexes, state: player.state }).toEqual({
      highlightedIndexes: [1],
      state: 'playing',
    });
  });

  test('turning repeat off continues to the next line', () => {
    const { controller, getState } = startPlayback();
    controller.seekToLine(1);
    controller.setRepeating(true);
    jest.advanceTimersByTime(1000);

    controller.setRepeating(false);
    jest.advanceTimersByTime(3000);

    expect(getState()).toMatchObject({ activeLineIndex: 2, isPlaying: true });
  });

  test('pause after each line plays one line per press of Play', () => {
    const { controller, getState } = startPlayback();
    controller.setPausesAfterLine(true);
    controller.playVideo();
    jest.advanceTimersByTime(10_000);

    controller.playVideo();
    jest.advanceTimersByTime(10_000);

    expect(getState()).toMatchObject({
      activeLineIndex: 1,
      selectedLineIndex: 1,
      isPlaying: false,
    });
  });

  test('pause after each line plays on after the last line', () => {
    const { controller, player } = startPlayback();
    controller.setPausesAfterLine(true);
    controller.seekToLine(3);
    jest.advanceTimersByTime(10_000);

    controller.playVideo();
    jest.advanceTimersByTime(3000);

    expect(player.state).toBe('playing');
  });
});

describe('failures', () => {
  test.each([
    [100, 'unavailable'],
    [101, 'unavailable'],
    [150, 'unavailable'],
    [5, 'failed'],
    [153, 'failed'],
  ])('error %i gives the status %s', (errorCode, expectedStatus) => {
    expect(startPlayback({ errorCode }).getState().status).toBe(expectedStatus);
  });

  test('a player that sends no event fails after the readiness timeout', () => {
    const { getState } = startPlayback({ readyDelayMs: null });

    jest.advanceTimersByTime(15_000);

    expect(getState().status).toBe('failed');
  });
});
