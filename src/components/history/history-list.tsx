import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { HistoryPageRequest } from '@/data/history/history-repository';
import { useHistoryDays } from '@/store/history';
import { LoadErrorState, LoadingState } from '../ui/query-view';
import { useHasBeenFocused } from '../ui/use-has-been-focused';
import { DaySection } from './day-section';

interface HistoryListProps {
  request: HistoryPageRequest;
  /** Scrolls with the list. */
  header: ReactNode;
  /** Shown when `request` matches nothing. */
  emptyState: ReactElement;
  /** Shown in place of the days, while the header stays mounted. */
  replacement?: ReactNode;
  bottomInset?: number;
}

export function HistoryList({
  request,
  header,
  emptyState,
  replacement,
  bottomInset = 0,
}: HistoryListProps): ReactNode {
  const {
    data: days,
    error,
    isPlaceholderData,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useHistoryDays(request);

  const hasBeenFocused = useDeferredValue(useHasBeenFocused());

  function renderStatus(): ReactNode {
    if (error) return <LoadErrorState error={error} onRetry={() => void refetch()} />;
    if (!days || (isPlaceholderData && days.length === 0)) return <LoadingState />;
    return days.length === 0 && emptyState;
  }

  return (
    <FlatList
      data={replacement ? [] : days}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => <DaySection historyDay={item} searchText={request.searchText} />}
      ListHeaderComponent={<View style={styles.stack}>{header}</View>}
      ListFooterComponent={<View style={[styles.stack, styles.footer]}>{replacement || renderStatus()}</View>}
      onEndReached={() => !replacement && hasNextPage && !isFetching && void fetchNextPage()}
      initialNumToRender={1}
      maxToRenderPerBatch={3}
      windowSize={hasBeenFocused ? 7 : 1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.md }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  stack: { gap: SPACING.md },
  footer: { paddingTop: SPACING.xs },
});
