import { useEffect, type ReactNode } from 'react';
import { useDatabaseStore } from '@/store/database';
import { useQueryInvalidation } from '@/store/queries';
import { SettingsContext, useSettingsQuery } from '@/store/settings';
import { RecoveryScreen } from './recovery-screen';

function SettingsGate({ children }: { children: ReactNode }): ReactNode {
  useQueryInvalidation();
  const { data: settings, isError, refetch } = useSettingsQuery();
  if (settings) return <SettingsContext value={settings}>{children}</SettingsContext>;
  return isError ? <RecoveryScreen reason="unreadable" onRetry={refetch} /> : null;
}

/** Renders `children` once the database is open and the settings are loaded, or else the recovery screen. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const connection = useDatabaseStore((state) => state.connection);
  const replacementCount = useDatabaseStore((state) => state.replacementCount);
  const connectDatabase = useDatabaseStore((state) => state.connectDatabase);
  useEffect(() => void connectDatabase(), [connectDatabase]);

  if (connection.status === 'opening') return null;
  if (connection.status === 'failed') return <RecoveryScreen reason={connection.reason} onRetry={connectDatabase} />;
  // The key reloads the settings after the database that failed to give them has been replaced.
  return <SettingsGate key={replacementCount}>{children}</SettingsGate>;
}
