import type { DrillResult } from '@/lib/drills/drillResult';

import { LINE_TEXTS, NOW, VIDEO_ID } from './factories';

export function buildDrillResult(overrides: Partial<DrillResult> = {}): DrillResult {
  return {
    id: 'result-1',
    videoId: VIDEO_ID,
    lineIndex: 0,
    lineStartMs: 1000,
    lineText: LINE_TEXTS[0],
    type: 'listen',
    correct: 1,
    total: 2,
    errorTypes: ['plural'],
    missedAnswers: ['years'],
    at: NOW.toISOString(),
    ...overrides,
  };
}
