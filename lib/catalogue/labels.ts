import type { Video } from '@/lib/api/types';
import { capitalizeText, formatDuration } from '@/lib/text/format';

import type { BandFilter } from './filters';

export function formatBandRange({ bandMin, bandMax }: Video): string {
  return bandMin === bandMax ? `Band ${bandMin}` : `Band ${bandMin}–${bandMax}`;
}

export function formatBandFilter(band: BandFilter): string {
  return band === '8' ? 'Band 8+' : `Band ${band}`;
}

export function formatVideoDuration(video: Video): string {
  return formatDuration(video.durationSec * 1000);
}

/** For example, `Speaking · steady pace`. */
export function formatVideoSummary({ category, skills, topics, pace }: Video): string {
  const subjects = { skills: skills[0], topics: topics[0], tips: category, tests: category };
  return `${capitalizeText(subjects[category] ?? category)} · ${pace} pace`;
}

export function formatVideoAccessibilityLabel(video: Video): string {
  return [
    video.title,
    formatBandRange(video),
    formatVideoDuration(video),
    formatVideoSummary(video),
  ].join(', ');
}
