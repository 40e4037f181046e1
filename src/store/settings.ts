import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useCallback } from 'react';
import { getSettings, updateSettings, type Settings, type SettingsChanges } from '@/data/settings/settings-repository';
import { useDatabaseQuery } from './queries';
import { useWrite } from './writes';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDatabaseQuery(['settings'], getSettings);
}

/** The settings are loaded before any screen renders. */
export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings was called outside SettingsContext');
  return settings;
}

export function useUpdateSettings(): (changes: SettingsChanges) => Promise<void> {
  const write = useWrite();
  return useCallback((changes) => write((sql) => updateSettings(sql, changes)), [write]);
}
