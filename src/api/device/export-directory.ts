import { Directory, Paths } from 'expo-file-system';

/** Returns the cache directory for reports and backups that await the share sheet, creating it if needed. */
export function ensureExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}
