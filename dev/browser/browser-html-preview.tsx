import { useEffect, type ComponentType, type ReactNode } from 'react';
import type { HtmlPreviewProps } from '@/api/device/html-preview';
import { createOption, describeFault } from '../stand-ins/option';

/** With `crashes`, the preview throws while rendering, which shows the app's crash screen. */
export function createBrowserHtmlPreview(): ComponentType<HtmlPreviewProps> {
  const state = createOption('Report preview', ['working', 'fails', 'crashes']);

  function BrowserHtmlPreview({ html, onError }: HtmlPreviewProps): ReactNode {
    useEffect(() => {
      if (state.get() === 'fails') onError();
    }, [onError]);
    if (state.get() === 'crashes') throw new Error(describeFault(state));
    return <iframe title="Report preview" sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
  }

  return Object.assign(BrowserHtmlPreview, { options: { state } });
}
