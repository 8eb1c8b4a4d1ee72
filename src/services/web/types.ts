import type { ComponentType } from 'react';

export interface EmbeddedPageProps {
  /** The page stays on this address's origin. */
  url: string;
  title: string;
  /** Runs after each page load. It posts through `window.ReactNativeWebView.postMessage`. */
  injectedScript: string;
  onMessage(message: string): void;
  onLoad?(url: string): void;
  /** The page failed to load, crashed or left its origin. */
  onError(): void;
}

export interface WebServices {
  EmbeddedPage: ComponentType<EmbeddedPageProps>;
}
