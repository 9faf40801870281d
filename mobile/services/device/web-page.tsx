import type { ComponentType } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageProps {
  url: string;
  title: string;
}

/** A page that fills its parent, with scripts off. */
export type WebPage = ComponentType<WebPageProps>;

export const NativeWebPage = ({ url, title }: WebPageProps) => (
  <WebView source={{ uri: url }} javaScriptEnabled={false} aria-label={title} />
);
