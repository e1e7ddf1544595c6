import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { View } from 'react-native';

import type { PlayerViewProps } from '@/lib/services/player/playerView';

import type { FakePlayerBehaviour } from './fakeIframePlayer';
import { FakePlayerPage } from './fakePlayerPage';

export interface FakePlayerView {
  PlayerView: ComponentType<PlayerViewProps>;
  /** Applies to the pages that load afterwards. */
  behaviour: Partial<FakePlayerBehaviour>;
  /** Every page that has loaded, oldest first. */
  pages: FakePlayerPage[];
}

export function createFakePlayerView(): FakePlayerView {
  const behaviour: Partial<FakePlayerBehaviour> = {};
  const pages: FakePlayerPage[] = [];

  function PlayerView({ ref, onEvent }: PlayerViewProps): ReactNode {
    const pageRef = useRef<FakePlayerPage>(null);
    const handleEvent = useEffectEvent(onEvent);

    useImperativeHandle(ref, () => ({
      sendCommand: (command) => pageRef.current?.sendCommand(command),
    }));
    useEffect(() => {
      const page = new FakePlayerPage((event) => handleEvent(event), behaviour);
      pageRef.current = page;
      pages.push(page);
      return () => page.close();
    }, []);

    return <View testID="player-view" />;
  }

  return { PlayerView, behaviour, pages };
}
