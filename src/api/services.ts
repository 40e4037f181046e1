import type { ComponentType } from 'react';
import type { Clock } from '@/data/dates/local-time';
import type { LocaleSettings } from '@/data/format/date-formatter';
import type { CatalogClient } from './catalog/catalog-client';
import type { AppLifecycle } from './device/app-lifecycle';
import type { Authenticator } from './device/authenticator';
import type { Billing } from './device/billing';
import type { CrashReporter } from './device/crash-reporter';
import type { DatabaseStorage } from './device/database-storage';
import type { DateTimePicker } from './device/date-time-picker';
import type { DownloadStorage } from './device/download-storage';
import type { FileStorage } from './device/file-storage';
import type { Haptics } from './device/haptics';
import type { HtmlPreviewProps } from './device/html-preview';
import type { Network } from './device/network';
import type { Notifier } from './device/notifier';
import type { Printer } from './device/printer';
import type { ScreenProtection } from './device/screen-protection';
import type { SecureStorage } from './device/secure-storage';
import type { ShareSheet } from './device/share-sheet';
import type { Speech } from './device/speech';
import type { VideoPlayer } from './device/video-player';

/** Everything outside the app. Each entry point builds one and passes it to `ServicesProvider`. */
export interface Services {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  billing: Billing;
  catalogClient: CatalogClient;
  clock: Clock;
  crashReporter: CrashReporter;
  createVideoPlayer: () => VideoPlayer;
  databaseStorage: DatabaseStorage;
  dateTimePicker: DateTimePicker;
  downloadStorage: DownloadStorage;
  fileStorage: FileStorage;
  generateId: () => string;
  haptics: Haptics;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  locale: LocaleSettings;
  network: Network;
  notifier: Notifier;
  printer: Printer;
  screenProtection: ScreenProtection;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  speech: Speech;
}
