import type { Services } from '@/api/services';
import { createFakeAppLifecycle } from '../stand-ins/fake-app-lifecycle';
import { createFakeAuthenticator } from '../stand-ins/fake-authenticator';
import { createFakeBilling } from '../stand-ins/fake-billing';
import { createFakeClock } from '../stand-ins/fake-clock';
import { createFakeCrashReporter } from '../stand-ins/fake-crash-reporter';
import { createFakeDatabaseStorage } from '../stand-ins/fake-database-storage';
import { createFakeDateTimePicker } from '../stand-ins/fake-date-time-picker';
import { createFakeFileStorage } from '../stand-ins/fake-file-storage';
import { FakeHtmlPreview } from '../stand-ins/fake-html-preview';
import { BRITISH_LOCALE } from '../stand-ins/fake-locale';
import { createFakeNotifier } from '../stand-ins/fake-notifier';
import { createFakePrinter } from '../stand-ins/fake-printer';
import { createFakeRoutineServices } from '../stand-ins/fake-routine-services';
import { createFakeScreenProtection } from '../stand-ins/fake-screen-protection';
import { createFakeSecureStorage } from '../stand-ins/fake-secure-storage';
import { createFakeShareSheet } from '../stand-ins/fake-share-sheet';
import { NOW } from './records';

export function createFakeServices() {
  const clock = createFakeClock(NOW.localDateTime, NOW.timeZone);
  let idCount = 0;
  return {
    ...createFakeRoutineServices(),
    appLifecycle: createFakeAppLifecycle(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(clock),
    clock,
    crashReporter: createFakeCrashReporter(),
    databaseStorage: createFakeDatabaseStorage(),
    dateTimePicker: createFakeDateTimePicker(),
    fileStorage: createFakeFileStorage(),
    generateId: () => `generated-${(idCount += 1)}`,
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    HtmlPreview: FakeHtmlPreview,
    locale: { ...BRITISH_LOCALE },
    notifier: createFakeNotifier(),
    printer: createFakePrinter(),
    screenProtection: createFakeScreenProtection(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
