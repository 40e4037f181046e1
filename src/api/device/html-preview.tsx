import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlPreviewProps {
  html: string;
}

export function WebViewHtmlPreview({ html }: HtmlPreviewProps): ReactNode {
  return <WebView source={{ html }} javaScriptEnabled={false} />;
}
