import type { SubtitleLine, Video } from '@/lib/api/types';
import type { PlayerCommand } from '@/lib/playback/protocol';

import type { PlayerScenario } from '../scenarios';

export interface FakeMedia {
  video: Video;
  lines: SubtitleLine[];
  scenario: PlayerScenario;
}

export type FakePageCommand = PlayerCommand & { media?: FakeMedia };
