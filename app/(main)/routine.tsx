import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CatalogFallback } from '@/components/routines/catalog-states';
import { RoutineFlow } from '@/components/routines/routine-flow';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useRemoteCatalog } from '@/store/routines/catalog';
import { listLibraryItems, useStoredRoutines } from '@/store/routines/library';

export default function RoutineScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const catalog = useRemoteCatalog();
  const storedQuery = useStoredRoutines();
  const stored = storedQuery.data;
  const items = stored ? listLibraryItems(catalog.routines, stored) : [];
  const item = items.find(({ routine }) => routine.id === id);

  if (item) return <RoutineFlow key={id} item={item} catalog={catalog} />;
  return (
    <Screen header={<Header title="Routine" />}>
      <QueryView query={storedQuery}>
        {() => (
          <CatalogFallback catalog={catalog}>
            <EmptyState title="This routine isn’t available" message="The link may be old or mistyped.">
              <Button label="See all routines" onPress={() => router.dismissTo('/routines')} />
            </EmptyState>
          </CatalogFallback>
        )}
      </QueryView>
    </Screen>
  );
}
