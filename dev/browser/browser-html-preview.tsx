import type { ReactNode } from 'react';
import type { HtmlPreviewProps } from '@/api/device/html-preview';

export function BrowserHtmlPreview({ html }: HtmlPreviewProps): ReactNode {
  return <iframe title="Report preview" sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
