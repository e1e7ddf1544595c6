import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

import { usePlayerSession } from '@/hooks/player/usePlayerSession';
import { createWebViewPlayer } from '@/lib/services/player/createWebViewPlayer';
import type { PlayerViewHandle, PlayerViewProps } from '@/lib/services/player/playerView';
import { readTextAsset } from '@/lib/services/player/readTextAsset';

import fakePageAsset from './fakePlayer.html';
import { IframePlayerView } from './IframePlayerView';
import type { FakePageCommand } from './page/fakeMedia';
import { PLAYER_SCENARIOS, usePlayerScenarioName } from './scenarios';

const REMOVED_VIDEO_ID = 'demoRemoved';

const PageView =
  Platform.OS === 'web'
    ? IframePlayerView
    : createWebViewPlayer(() => readTextAsset(fakePageAsset));

/** Hosts the fake page, and adds to the `load` command what the page needs to imitate the video. */
export function DevPlayerView({ ref, onEvent }: PlayerViewProps): ReactNode {
  const pageRef = useRef<PlayerViewHandle>(null);
  const { video, lines } = usePlayerSession();
  const scenarioName = usePlayerScenarioName();
  const scenario = PLAYER_SCENARIOS[video.id === REMOVED_VIDEO_ID ? 'Removed' : scenarioName];

  useImperativeHandle(ref, () => ({
    sendCommand(command) {
      const pageCommand: FakePageCommand =
        command.type === 'load' ? { ...command, media: { video, lines, scenario } } : command;
      pageRef.current?.sendCommand(pageCommand);
    },
  }));

  return <PageView ref={pageRef} onEvent={onEvent} />;
}
