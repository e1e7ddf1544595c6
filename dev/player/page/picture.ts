import type { Video } from '@/lib/api/types';
import { formatDuration } from '@/lib/text/format';
import type { FakeIframePlayer } from '@/test/fakes/fakeIframePlayer';

const FRAME_INTERVAL_MS = 100;
const LABEL_STYLE =
  'padding:6px 12px;border-radius:16px;background:#000b;color:#fff;font:600 13px sans-serif';

function appendLayer(style: string): HTMLElement {
  const layer = document.createElement('div');
  layer.style.cssText = `position:fixed;${style}`;
  return document.body.appendChild(layer);
}

function getStatusText({ isShowingAd, state }: FakeIframePlayer): string {
  if (isShowingAd) return 'Ad';
  return {
    playing: '',
    buffering: 'Buffering…',
    ended: '↻ Replay',
    paused: '',
    unstarted: '► Play',
  }[state];
}

/** Shows the thumbnail zooming with the media time, the time itself and a progress bar. */
export function startPicture(player: FakeIframePlayer, video: Video): void {
  const { durationMs } = player.behaviour;
  const image = appendLayer('inset:0;background-position:center;background-size:cover');
  image.style.backgroundImage = `url(${JSON.stringify(video.thumbnailUrl)}), radial-gradient(#5aa0d8, #1b1f5e)`;
  const statusLabel = appendLayer(`left:50%;top:50%;transform:translate(-50%,-50%);${LABEL_STYLE}`);
  const timeLabel = appendLayer(`left:8px;bottom:12px;${LABEL_STYLE}`);
  const progressBar = appendLayer('left:0;bottom:0;height:4px;background:#f33');
  document.addEventListener('click', () => player.simulateTap());

  function drawFrame(): void {
    const timeMs = player.getTimeMs();
    image.style.transform = `scale(${1.04 - 0.04 * Math.cos(timeMs / 4000)})`;
    statusLabel.textContent = getStatusText(player);
    statusLabel.hidden = statusLabel.textContent === '';
    timeLabel.textContent = `${formatDuration(timeMs)} / ${formatDuration(durationMs)}`;
    progressBar.style.width = `${(100 * timeMs) / durationMs}%`;
  }

  drawFrame();
  setInterval(drawFrame, FRAME_INTERVAL_MS);
}
