import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useHasEntries } from '@/store/history';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { QueryView } from '../ui/query-view';

/** Tells an empty app from a month or filter that has nothing. */
export function HistoryEmptyState({ onShowEverything }: { onShowEverything: () => void }): ReactNode {
  return (
    <QueryView query={useHasEntries()}>
      {(hasEntries) =>
        hasEntries ? (
          <EmptyState title="Nothing to show" message="There are no entries like this up to the end of this month.">
            <Button label="Show everything" variant="tinted" onPress={onShowEverything} />
          </EmptyState>
        ) : (
          <EmptyState
            title="Your entries will appear here."
            message="Start with today, or tap an earlier day to fill it in."
          >
            <Button label="Add a check-in" onPress={() => router.navigate('/check-in')} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
