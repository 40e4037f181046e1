import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML, type AndroidManifest } from 'expo/config-plugins';
import { runExpo } from './run-command';

const EXTRACTION_RULES_PATH = 'plugins/data-extraction-rules.xml';
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** docs/privacy.md gives the reason for each. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

type BackupRule = { $: { domain: string; path: string } };
type BackupSection = { include?: BackupRule[]; exclude?: BackupRule[] };

export interface NativeConfiguration {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  declaresNoTracking: boolean;
  androidManifest: AndroidManifest;
  /** The permissions that Gradle merges from the manifests of linked packages. */
  libraryPermissions: string[];
  extractionRules: Partial<Record<'cloud-backup' | 'device-transfer', BackupSection[]>>;
}

async function readLibraryPermissions(): Promise<string[]> {
  const { packages }: { packages: Record<string, { dev?: boolean }> } = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  const manifestPaths = Object.entries(packages)
    .filter(([, { dev }]) => !dev)
    .map(([directory]) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}

export async function readNativeConfiguration(): Promise<NativeConfiguration> {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { ios, android } = config._internal.modResults;
  const rulesDocument = await XML.readXMLAsync({ path: EXTRACTION_RULES_PATH });
  return {
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    declaresNoTracking: config.ios.privacyManifests?.NSPrivacyTracking === false,
    androidManifest: android.manifest,
    libraryPermissions: await readLibraryPermissions(),
    extractionRules: rulesDocument['data-extraction-rules'] as NativeConfiguration['extractionRules'],
  };
}

function listUnmetRequirements(requirements: Record<string, boolean>): string[] {
  return Object.keys(requirements).filter((requirement) => !requirements[requirement]);
}

function findIosProblems({ infoPlist, entitlements, declaresNoTracking }: NativeConfiguration): string[] {
  // A build phase of expo-dev-launcher removes its local network text from release builds.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !String(infoPlist[key]).startsWith('Expo Dev Launcher'),
  );
  const transportSecurity = Object.values(infoPlist.NSAppTransportSecurity ?? {});
  return listUnmetRequirements({
    [`entitlements must be empty, but has ${Object.keys(entitlements)}`]: Object.keys(entitlements).length === 0,
    [`NSFaceIDUsageDescription must be the only usage description, but found ${usageKeys}`]:
      usageKeys.join() === 'NSFaceIDUsageDescription',
    'NSFaceIDUsageDescription must name app lock': /app lock/.test(String(infoPlist.NSFaceIDUsageDescription)),
    'NSAppTransportSecurity must have no exception': transportSecurity.every((value) => value === false),
    'ITSAppUsesNonExemptEncryption must be false': infoPlist.ITSAppUsesNonExemptEncryption === false,
    'UIBackgroundModes must be absent': infoPlist.UIBackgroundModes === undefined,
    'UIFileSharingEnabled must not be true': infoPlist.UIFileSharingEnabled !== true,
    'privacyManifests must declare NSPrivacyTracking false': declaresNoTracking,
  });
}

function findUnexpectedPermissions({ androidManifest, libraryPermissions }: NativeConfiguration): string[] {
  const declarations = (androidManifest.manifest['uses-permission'] ?? []).map((element) => element.$);
  const blockedNames = declarations
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const names = new Set([...declarations.map((entry) => entry['android:name']), ...libraryPermissions]);
  return [...names].filter((name) => !blockedNames.includes(name) && !ALLOWED_ANDROID_PERMISSIONS.includes(name));
}

function formatRules(rules: BackupRule[] = []): string[] {
  return rules.map((rule) => `${rule.$.domain}:${rule.$.path}`);
}

function findAndroidProblems(configuration: NativeConfiguration): string[] {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(configuration.androidManifest).$;
  const cloudExclusions = formatRules(configuration.extractionRules['cloud-backup']?.[0]?.exclude);
  const transferInclusions = formatRules(configuration.extractionRules['device-transfer']?.[0]?.include);
  const unexpectedPermissions = findUnexpectedPermissions(configuration);
  return listUnmetRequirements({
    'allowBackup must be false': application['android:allowBackup'] === 'false',
    'dataExtractionRules must be @xml/data_extraction_rules':
      application['android:dataExtractionRules'] === '@xml/data_extraction_rules',
    'cloud-backup must exclude every domain': BACKUP_DOMAINS.every((domain) => cloudExclusions.includes(`${domain}:.`)),
    'device-transfer must include only files/SQLite': transferInclusions.join() === 'file:SQLite',
    'enableOnBackInvokedCallback must be false': application['android:enableOnBackInvokedCallback'] === 'false',
    'usesCleartextTraffic must not be true': application['android:usesCleartextTraffic'] !== 'true',
    [`permissions must be allowed or blocked: ${unexpectedPermissions}`]: unexpectedPermissions.length === 0,
  });
}

export function findNativeProblems(configuration: NativeConfiguration): string[] {
  return [
    ...findIosProblems(configuration).map((problem) => `iOS: ${problem}`),
    ...findAndroidProblems(configuration).map((problem) => `Android: ${problem}`),
  ];
}
