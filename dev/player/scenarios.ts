import { create } from 'zustand';

import type { FakePlayerBehaviour } from '@/test/fakes/fakeIframePlayer';

export interface PlayerScenario extends Partial<FakePlayerBehaviour> {
  bufferingIntervalMs?: number;
}

export const PLAYER_SCENARIOS = {
  Normal: {},
  'Slow seeks': { seekDelayMs: 800, seekErrorMs: 1200 },
  Buffering: { bufferingIntervalMs: 5000 },
  'Pre-roll ad': { preRollAdMs: 5000 },
  'Autoplay blocked': { isAutoplayBlocked: true },
  Removed: { errorCode: 100 },
  'Playback error': { errorCode: 5 },
} satisfies Record<string, PlayerScenario>;

export type PlayerScenarioName = keyof typeof PLAYER_SCENARIOS;

export const usePlayerScenarioName = create<PlayerScenarioName>(() => 'Normal');
