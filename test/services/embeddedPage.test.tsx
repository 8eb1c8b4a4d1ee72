import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createNativeWebServices } from '@/services/web/native';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderPage() {
  const { EmbeddedPage } = createNativeWebServices();
  const onError = jest.fn();
  render(
    <EmbeddedPage
      url="https://meet.example/room"
      title="Meeting"
      injectedScript=""
      onMessage={jest.fn()}
      onError={onError}
    />,
  );
  const [webViewProps] = (WebView as unknown as jest.Mock).mock.lastCall;
  return { webViewProps, onError };
}

test.each([
  ['https://meet.example/lobby', true, true],
  ['https://meet.example.other.example/', true, false],
  ['https://other.example/', undefined, false],
  ['https://other.example/', false, true],
])('a request for %s with isTopFrame=%s is allowed: %s', (url, isTopFrame, expected) => {
  const { webViewProps } = renderPage();
  expect(webViewProps.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expected);
});

test('a navigation that bypassed the origin check is an error', () => {
  const { webViewProps, onError } = renderPage();
  webViewProps.onNavigationStateChange({ url: 'https://other.example/' });
  expect(onError).toHaveBeenCalledTimes(1);
});
