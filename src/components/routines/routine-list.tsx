import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROUTINE_CATEGORY_LABELS } from '@/constants/routines';
import { SPACING } from '@/constants/theme';
import { groupByCategory, isPlayable, selectFeaturedItem, type LibraryItem } from '@/data/routines/library';
import type { RemoteCatalog } from '@/store/routines/catalog';
import { useDeleteOrphanFiles } from '@/store/routines/downloads';
import { listLibraryItems, type StoredRoutines } from '@/store/routines/library';
import { useSettings } from '@/store/settings';
import { useHasPlus } from '@/store/subscription/entitlement';
import { Card } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { EmptyState } from '../ui/empty-state';
import { SectionHeading } from '../ui/section-heading';
import { CatalogFallback, RetryCatalogButton, UnreachableNotice } from './catalog-states';
import { FeaturedRoutine } from './featured-routine';
import { RoutineRow } from './routine-row';

export function RoutineList({ catalog, stored }: { catalog: RemoteCatalog; stored: StoredRoutines }): ReactNode {
  const hasPlus = useHasPlus();
  const { lastPlayedRoutineId } = useSettings();
  const isFocused = useIsFocused();
  const deleteOrphanFiles = useDeleteOrphanFiles();
  // While this list has focus nothing is playing, so the file of a replaced download is not in use.
  useEffect(() => {
    if (isFocused) deleteOrphanFiles();
  }, [isFocused, deleteOrphanFiles, stored.downloads]);

  const { routines } = catalog;
  const items = useMemo(() => listLibraryItems(routines, stored), [routines, stored]);
  if (items.length === 0) {
    return (
      <CatalogFallback catalog={catalog}>
        <EmptyState title="No routines just now" message="Please look again a little later.">
          <RetryCatalogButton catalog={catalog} />
        </EmptyState>
      </CatalogFallback>
    );
  }

  const { isReachable } = catalog;
  const isLocked = (item: LibraryItem): boolean => item.routine.premium && !hasPlus;
  const availableItems = items.filter((item) => !isLocked(item) && isPlayable(item, isReachable));
  const featuredItem = selectFeaturedItem(availableItems, lastPlayedRoutineId);
  const groups = groupByCategory(items).map((group) => (
    <Fragment key={group.category}>
      <SectionHeading>{ROUTINE_CATEGORY_LABELS[group.category]}</SectionHeading>
      <Card style={styles.group}>
        {group.items.map((item) => (
          <RoutineRow key={item.routine.id} item={item} isLocked={isLocked(item)} isReachable={isReachable} />
        ))}
      </Card>
    </Fragment>
  ));
  return (
    <>
      {!isReachable && <UnreachableNotice catalog={catalog} />}
      {featuredItem && (
        <FeaturedRoutine item={featuredItem} isLastPlayed={featuredItem.routine.id === lastPlayedRoutineId} />
      )}
      {groups.slice(0, 1)}
      <Deferred>{groups.slice(1)}</Deferred>
    </>
  );
}

const styles = StyleSheet.create({ group: { padding: SPACING.md } });
