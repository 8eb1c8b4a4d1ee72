import { useEffect, type ReactNode } from 'react';

import { isSameOrigin } from '@/domain/meetings/origin';
import type { EmbeddedPageProps, WebServices } from '@/services/web/types';

import { exposeControls } from '../controls';

/** An iframe cannot be injected with a script, so only the page's own messages arrive. */
function BrowserEmbeddedPage({
  url,
  title,
  onMessage,
  onLoad,
  onError,
}: EmbeddedPageProps): ReactNode {
  useEffect(() => {
    function forwardMessage({ origin, data }: MessageEvent): void {
      if (isSameOrigin(origin, url)) onMessage(String(data));
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage, url]);

  // An iframe reports no load error. Try `kinlight.page.failLoad()` in the console.
  useEffect(() => exposeControls('page', { failLoad: onError }), [onError]);

  return (
    <iframe src={url} title={title} style={{ flex: 1, border: 0 }} onLoad={() => onLoad?.(url)} />
  );
}

export function createDevWebServices(): WebServices {
  return { EmbeddedPage: BrowserEmbeddedPage };
}
