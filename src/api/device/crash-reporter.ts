import * as Sentry from '@sentry/react-native';
import { name, version } from '../../../package.json';
import { filterCrashEvent } from './crash-event';

export interface CrashReporter {
  reportError(error: unknown): void;
}

const beforeSend: Sentry.ReactNativeOptions['beforeSend'] = (event, hint) => {
  // Attachments travel beside the event.
  hint.attachments = [];
  try {
    const parseStack = Sentry.getClient()?.getOptions().stackParser;
    return parseStack ? filterCrashEvent(event, parseStack) : null;
  } catch {
    // The SDK reports an error thrown here without calling this filter.
    return null;
  }
};

/** Without a `dsn`, the SDK is never initialized. With one, uncaught errors and rejections are reported too. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    release: `${name}@${version}`,
    // Native events bypass `beforeSend` and carry an installation id.
    enableNative: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeBreadcrumb: () => null,
    beforeSend,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
