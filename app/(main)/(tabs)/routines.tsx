import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { RoutineList } from '@/components/routines/routine-list';
import { SettingsButton } from '@/components/shell/settings-button';
import { TabTitle } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useRemoteCatalog } from '@/store/routines/catalog';
import { useStoredRoutines } from '@/store/routines/library';

export default function RoutinesScreen(): ReactNode {
  // The tab is rendered ahead of its first visit, which must not request the catalog.
  const catalog = useRemoteCatalog(useIsFocused());
  const storedQuery = useStoredRoutines();
  return (
    <Screen isTab>
      <TabTitle title="Routines" trailing={<SettingsButton />} />
      <QueryView query={storedQuery}>{(stored) => <RoutineList catalog={catalog} stored={stored} />}</QueryView>
    </Screen>
  );
}
