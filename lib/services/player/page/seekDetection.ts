import { MAX_KEYFRAME_DISTANCE_MS } from '@/lib/playback/timeline';

const TARGET_TOLERANCE_MS = 200;
const MIN_JUMP_MS = 300;
const SEEK_TIMEOUT_MS = 5000;

export interface TimeSample {
  timeMs: number;
  sampledAtMs: number;
  rate: number;
}

export interface PendingSeek {
  targetMs: number;
  requestedAtMs: number;
}

/**
 * The player has no seek event, and returns its old time until the seek is done. A seek is done
 * when the time reaches the target, or jumps to a keyframe shortly before it.
 */
export function isSeekComplete(
  seek: PendingSeek,
  previous: TimeSample,
  current: TimeSample,
): boolean {
  const advanceMs = current.timeMs - previous.timeMs;
  const maxPlaybackAdvanceMs = (current.sampledAtMs - previous.sampledAtMs) * current.rate;
  const isAtTarget = Math.abs(current.timeMs - seek.targetMs) <= TARGET_TOLERANCE_MS;
  const hasJumped = advanceMs < -MIN_JUMP_MS || advanceMs > maxPlaybackAdvanceMs + MIN_JUMP_MS;
  const hasLandedEarly =
    hasJumped &&
    current.timeMs < seek.targetMs &&
    current.timeMs >= seek.targetMs - MAX_KEYFRAME_DISTANCE_MS;
  const isIgnored = advanceMs > 0 && current.sampledAtMs - seek.requestedAtMs > SEEK_TIMEOUT_MS;
  return isAtTarget || hasLandedEarly || isIgnored;
}
