import type { SubtitleLine } from '@/lib/api/types';
import { findLineIndex } from '@/lib/playback/timeline';
import type { FakeIframePlayer } from '@/test/fakes/fakeIframePlayer';

const CHECK_INTERVAL_MS = 50;
/** A replay's padding enters the previous line near its end, which must not restart that line. */
const MIN_REMAINING_MS = 300;

/** Speaks each line as the media time reaches it. */
export function startNarration(player: FakeIframePlayer, lines: SubtitleLine[]): void {
  let spokenLine: SubtitleLine | undefined;
  setInterval(() => {
    const timeMs = player.getTimeMs();
    const isAudible = player.state === 'playing' && !player.isShowingAd;
    const line = isAudible ? lines[findLineIndex(lines, timeMs) ?? -1] : undefined;
    if (line === spokenLine) return;
    spokenLine = line;
    speechSynthesis.cancel();
    if (!line || line.endMs - timeMs < MIN_REMAINING_MS) return;
    const utterance = new SpeechSynthesisUtterance(line.text);
    utterance.lang = 'en-GB';
    utterance.rate = player.getPlaybackRate();
    speechSynthesis.speak(utterance);
  }, CHECK_INTERVAL_MS);
  window.addEventListener('pagehide', () => speechSynthesis.cancel());
}
