import type { TestDraft } from '@/lib/listeningTest/listeningTest';

export type DrillKind = 'listen' | 'speak' | 'record';

export interface DrillActivity {
  type: 'drill';
  kind: DrillKind;
  /** Defaults to the line at which the Player opens. Past the last line, the summary shows. */
  lineIndex?: number;
}

/** What the Player shows under the video. */
export type PlayerActivity =
  | { type: 'study'; startsPlaying?: boolean }
  | DrillActivity
  | { type: 'mistakes' }
  | { type: 'listeningTest'; draft: TestDraft };
