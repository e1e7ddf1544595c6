import type { LineReference } from '@/lib/drills/lineReference';

export const MAX_RECORDING_DURATION_MS = 30_000;

export interface Recording extends LineReference {
  id: string;
  /** Relative to the document directory, because iOS moves the app's container on update. */
  fileUri: string;
  durationMs: number;
  createdAt: string;
}

/** Formats a short duration as `2.8 s`. */
export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}
