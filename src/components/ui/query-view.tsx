import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isCorruptionError } from '@/data/database/errors';
import { useOpenRecovery } from '@/store/recovery';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { useColors } from './theme';

/** Most loads finish sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const colors = useColors();
  const [isSpinnerShown, setIsSpinnerShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerShown(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View style={styles.loading}>
      {isSpinnerShown && <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />}
    </View>
  );
}

export function LoadErrorState({ error, onRetry }: { error?: unknown; onRetry: () => void }): ReactNode {
  const openRecovery = useOpenRecovery();
  if (isCorruptionError(error)) {
    return (
      <EmptyState title="This didn’t load" message="Some of Lulltide’s storage on this phone is damaged.">
        <Button label="See your options" onPress={() => void openRecovery()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="This didn’t load" message="Nothing you’ve saved has been changed.">
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading state, the error state with a retry, or `children` with the query's data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  // After a failed reload the earlier data stays mounted, because it can hold typed text.
  return (
    <>
      {query.isError && <LoadErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {query.data !== undefined && children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 200, alignItems: 'center', justifyContent: 'center' },
});
