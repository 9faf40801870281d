import type { ComponentType } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  title: string;
  /** Asked before each redirect, link or form leads to another address. */
  mayOpen(url: string): boolean;
  /** No page came. One with an error status, such as 404, is shown like any other. */
  onUnreachable(): void;
}

/** A page that fills its parent, with scripts off. */
export type WebPage = ComponentType<WebPageProps>;

export const NativeWebPage = ({ url, title, mayOpen, onUnreachable }: WebPageProps) => (
  <WebView
    source={{ uri: url }}
    aria-label={title}
    javaScriptEnabled={false}
    // An address outside this list is handed to other apps, without asking mayOpen.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={(request) => mayOpen(request.url)}
    setSupportMultipleWindows={false}
    onError={() => onUnreachable()}
    startInLoadingState
  />
);
