import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import { isSameOrigin } from '@/domain/meetings/origin';

import type { EmbeddedPageProps, WebServices } from './types';

function NativeEmbeddedPage(props: EmbeddedPageProps): ReactNode {
  const { url, title, injectedScript, onMessage, onLoad, onError } = props;
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      // The whitelist matches by prefix, and opens what it rejects in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || isSameOrigin(request.url, url)
      }
      // Android lets a navigation through when the check above takes over 250 ms, and grants the
      // camera to any origin.
      onNavigationStateChange={(navigation) => {
        if (navigation.url !== 'about:blank' && !isSameOrigin(navigation.url, url)) onError();
      }}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      injectedJavaScript={injectedScript}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onLoad={({ nativeEvent }) => onLoad?.(nativeEvent.url)}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

export function createNativeWebServices(): WebServices {
  return { EmbeddedPage: NativeEmbeddedPage };
}
