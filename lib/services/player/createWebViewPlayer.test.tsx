import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';

import { createWebViewPlayer } from './createWebViewPlayer';

const mockInjectJavaScript = jest.fn();

jest.mock('expo-application', () => ({ applicationId: 'app.clipband' }));
jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class WebView extends Component {
    injectJavaScript = mockInjectJavaScript;
    render() {
      return <View testID="web-view" {...this.props} />;
    }
  }
  return { WebView };
});

async function renderPlayer() {
  const WebViewPlayer = createWebViewPlayer(async () => '<html></html>');
  const ref = createRef();
  const onEvent = jest.fn();
  await render(<WebViewPlayer ref={ref} onEvent={onEvent} />);
  return { ref, onEvent, webViewProps: (await screen.findByTestId('web-view')).props };
}

test("loads the page under the application id's origin", async () => {
  const { webViewProps } = await renderPlayer();

  expect(webViewProps.source).toEqual({ html: '<html></html>', baseUrl: 'https://app.clipband' });
});

test('injects a command as JSON, so its text stays data', async () => {
  const { ref } = await renderPlayer();

  ref.current.sendCommand({ type: 'load', videoId: '");x("', startMs: 0 });

  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    'window.receiveCommand({"type":"load","videoId":"\\");x(\\"","startMs":0}); true;',
  );
});

test("passes on only the page's own messages", async () => {
  const { onEvent, webViewProps } = await renderPlayer();

  for (const data of ['not JSON', '{"type":"time"}', '{"type":"ready"}']) {
    webViewProps.onMessage({ nativeEvent: { data } });
  }

  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test.each([
  [{ url: 'https://www.youtube.com/embed/x', isTopFrame: false }, true],
  [{ url: 'https://app.clipband/', isTopFrame: true }, true],
  [{ url: 'about:blank', isTopFrame: true }, true],
  [{ url: 'intent://scan', isTopFrame: true }, false],
])('answers the navigation request %j with %s', async (request, expected) => {
  const { webViewProps } = await renderPlayer();

  expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(expected);
});

test("opens the player's links in the browser", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { webViewProps } = await renderPlayer();

  webViewProps.onOpenWindow({ nativeEvent: { targetUrl: 'https://www.youtube.com/watch?v=x' } });

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.youtube.com/watch?v=x');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a terminated process',
  async (callbackName) => {
    const { onEvent, webViewProps } = await renderPlayer();

    webViewProps[callbackName]();

    expect(onEvent).toHaveBeenCalledWith({ type: 'processTerminated' });
  },
);
