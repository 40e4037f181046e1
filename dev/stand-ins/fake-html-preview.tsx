import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { HtmlPreviewProps } from '@/api/device/html-preview';

/** Shows the source of the document. `fireEvent(element, 'error')` reaches the `onError` prop. */
export function FakeHtmlPreview({ html }: HtmlPreviewProps): ReactNode {
  return <Text testID="html-preview">{html}</Text>;
}
