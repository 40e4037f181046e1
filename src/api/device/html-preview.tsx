import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface HtmlPreviewProps {
  html: string;
  /** Called when the document cannot be shown, such as after the system ends the web view's process. */
  onError: () => void;
}

export function WebViewHtmlPreview({ html, onError }: HtmlPreviewProps): ReactNode {
  return (
    <WebView
      source={{ html }}
      // The library requires this list for static HTML. The document has no links.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
