import { deviceAppLifecycle } from '@/api/device/app-lifecycle';
import { deviceClock } from '@/api/device/clock';
import { expoHaptics } from '@/api/device/haptics';
import { generateId } from '@/api/device/ids';
import { getLocaleSettings } from '@/api/device/locale';
import type { Services } from '@/api/services';
import { getCatalogUrl } from '../catalog-url';
import { createFakeAuthenticator } from '../stand-ins/fake-authenticator';
import { createFakeBilling } from '../stand-ins/fake-billing';
import { createFakeCrashReporter } from '../stand-ins/fake-crash-reporter';
import { createFakeNotifier } from '../stand-ins/fake-notifier';
import { createFakeScreenProtection } from '../stand-ins/fake-screen-protection';
import { createFakeSecureStorage } from '../stand-ins/fake-secure-storage';
import { createBrowserDatabaseStorage } from './browser-database-storage';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { createBrowserFileStorage } from './browser-file-storage';
import { createBrowserHtmlPreview } from './browser-html-preview';
import { createBrowserPrinter } from './browser-printer';
import { createBrowserRoutineServices } from './browser-routine-services';
import { browserShareSheet } from './browser-share-sheet';

export function createBrowserServices(): Services {
  return {
    ...createBrowserRoutineServices(getCatalogUrl(location.host)),
    appLifecycle: deviceAppLifecycle,
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(deviceClock),
    clock: deviceClock,
    crashReporter: createFakeCrashReporter(),
    databaseStorage: createBrowserDatabaseStorage(),
    dateTimePicker: { presentation: 'inline', InlinePicker: BrowserDateTimePicker },
    fileStorage: createBrowserFileStorage(),
    generateId,
    haptics: expoHaptics,
    HtmlPreview: createBrowserHtmlPreview(),
    locale: getLocaleSettings(),
    notifier: createFakeNotifier(),
    printer: createBrowserPrinter(),
    screenProtection: createFakeScreenProtection(),
    secureStorage: createFakeSecureStorage(localStorage),
    shareSheet: browserShareSheet,
  };
}
