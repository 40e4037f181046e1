import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { WebViewHtmlPreview } from './html-preview';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView(onError = jest.fn()) {
  render(<WebViewHtmlPreview html="<p>Report</p>" onError={onError} />);
  return jest.mocked(WebView).mock.lastCall![0];
}

test('the document is shown with scripts and the cache off', () => {
  expect(renderWebView()).toMatchObject({
    source: { html: '<p>Report</p>' },
    javaScriptEnabled: false,
    cacheEnabled: false,
  });
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'the native event %s calls onError',
  (eventName) => {
    const onError = jest.fn();

    renderWebView(onError)[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
