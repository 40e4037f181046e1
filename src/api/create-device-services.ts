import { createCatalogClient } from './catalog/catalog-client';
import { deviceAppLifecycle } from './device/app-lifecycle';
import { expoAuthenticator } from './device/authenticator';
import { unavailableBilling } from './device/billing';
import { deviceClock } from './device/clock';
import { createCrashReporter } from './device/crash-reporter';
import { expoDatabaseStorage } from './device/database-storage';
import { createNativeDateTimePicker } from './device/date-time-picker';
import { expoDownloadStorage } from './device/download-storage';
import { expoFileStorage } from './device/file-storage';
import { expoHaptics } from './device/haptics';
import { WebViewHtmlPreview } from './device/html-preview';
import { generateId } from './device/ids';
import { getLocaleSettings } from './device/locale';
import { expoNetwork } from './device/network';
import { createExpoNotifier } from './device/notifier';
import { expoPrinter } from './device/printer';
import { expoScreenProtection } from './device/screen-protection';
import { expoSecureStorage } from './device/secure-storage';
import { expoShareSheet } from './device/share-sheet';
import { expoSpeech } from './device/speech';
import { createExpoVideoPlayer } from './device/video-player';
import type { Services } from './services';

interface DeviceSettings {
  catalogUrl: string;
  /** Without a DSN, nothing is reported. */
  sentryDsn?: string;
}

export function createDeviceServices({ catalogUrl, sentryDsn }: DeviceSettings): Services {
  const locale = getLocaleSettings();
  return {
    appLifecycle: deviceAppLifecycle,
    authenticator: expoAuthenticator,
    billing: unavailableBilling,
    catalogClient: createCatalogClient(catalogUrl),
    clock: deviceClock,
    crashReporter: createCrashReporter(sentryDsn),
    createVideoPlayer: createExpoVideoPlayer,
    databaseStorage: expoDatabaseStorage,
    dateTimePicker: createNativeDateTimePicker(locale.uses24HourClock),
    downloadStorage: expoDownloadStorage,
    fileStorage: expoFileStorage,
    generateId,
    haptics: expoHaptics,
    HtmlPreview: WebViewHtmlPreview,
    locale,
    network: expoNetwork,
    notifier: createExpoNotifier(),
    printer: expoPrinter,
    screenProtection: expoScreenProtection,
    secureStorage: expoSecureStorage,
    shareSheet: expoShareSheet,
    speech: expoSpeech,
  };
}
