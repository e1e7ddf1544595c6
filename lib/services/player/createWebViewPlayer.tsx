import { applicationId } from 'expo-application';
import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { logFailure } from '@/lib/logging';
import { parsePlayerEvent } from '@/lib/playback/protocol';

import type { PlayerViewProps } from './playerView';

/** The video host identifies an app by this origin, which it reads from the Referer header. */
const BASE_URL = `https://${applicationId}`.toLowerCase();

function openInBrowser(url: string): void {
  if (/^https?:/.test(url)) Linking.openURL(url).catch(logFailure('opening a player link'));
}

/** Keeps the page in the WebView, and sends the player's own links to the browser. */
function handleNavigationRequest({
  url,
  isTopFrame,
}: {
  url: string;
  isTopFrame: boolean;
}): boolean {
  if (isTopFrame === false || [BASE_URL, `${BASE_URL}/`, 'about:blank'].includes(url)) return true;
  openInBrowser(url);
  return false;
}

export function createWebViewPlayer(
  loadPageHtml: () => Promise<string>,
): ComponentType<PlayerViewProps> {
  return function WebViewPlayer({ ref, onEvent }: PlayerViewProps): ReactNode {
    const webViewRef = useRef<WebView>(null);
    const [html, setHtml] = useState<string>();
    const reportLoadFailure = useEffectEvent(() => onEvent({ type: 'error', code: null }));

    useEffect(() => {
      loadPageHtml().then(setHtml, () => reportLoadFailure());
    }, []);

    useImperativeHandle(ref, () => ({
      sendCommand(command) {
        webViewRef.current?.injectJavaScript(
          `window.receiveCommand(${JSON.stringify(command)}); true;`,
        );
      },
    }));

    if (html === undefined) return null;
    return (
      <WebView
        ref={webViewRef}
        source={{ html, baseUrl: BASE_URL }}
        originWhitelist={['*']}
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        allowsPictureInPictureMediaPlayback={false}
        mediaPlaybackRequiresUserAction={false}
        scrollEnabled={false}
        overScrollMode="never"
        style={styles.webView}
        onMessage={({ nativeEvent }) => {
          const event = parsePlayerEvent(nativeEvent.data);
          if (event) onEvent(event);
        }}
        onShouldStartLoadWithRequest={handleNavigationRequest}
        onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
        onError={() => onEvent({ type: 'error', code: null })}
        onContentProcessDidTerminate={() => onEvent({ type: 'processTerminated' })}
        onRenderProcessGone={() => onEvent({ type: 'processTerminated' })}
      />
    );
  };
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
