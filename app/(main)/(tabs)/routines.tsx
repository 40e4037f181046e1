import type { ReactNode } from 'react';
import { RoutineList } from '@/components/routines/routine-list';
import { SettingsButton } from '@/components/shell/settings-button';
import { TabTitle } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useRemoteCatalog } from '@/store/routines/catalog';
import { useStoredRoutines } from '@/store/routines/library';

export default function RoutinesScreen(): ReactNode {
  const catalog = useRemoteCatalog();
  const storedQuery = useStoredRoutines();
  return (
    <Screen isTab>
      <TabTitle title="Routines" trailing={<SettingsButton />} />
      <QueryView query={storedQuery}>{(stored) => <RoutineList catalog={catalog} stored={stored} />}</QueryView>
    </Screen>
  );
}
