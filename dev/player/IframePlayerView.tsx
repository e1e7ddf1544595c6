import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

import { parsePlayerEvent } from '@/lib/playback/protocol';
import type { PlayerViewProps } from '@/lib/services/player/playerView';

import fakePageAsset from './fakePlayer.html';

/** The browser preview's replacement for the WebView. */
export function IframePlayerView({ ref, onEvent }: PlayerViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => iframeRef.current?.contentWindow?.receiveCommand(command),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      const event = parsePlayerEvent(data);
      if (event && source === iframeRef.current?.contentWindow) onEvent(event);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  return (
    <iframe
      ref={iframeRef}
      title="Video player"
      src={Asset.fromModule(fakePageAsset).uri}
      style={{ flex: 1, border: 0 }}
    />
  );
}
