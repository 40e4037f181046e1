import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { LoadingState, QueryView } from '../ui/query-view';
import { Screen } from '../ui/screen';
import { useCloseScreen } from '../ui/use-close-screen';

interface EditorLoaderProps<Data> {
  title: string;
  /** Resolves to `null` when the link names a record or a day that cannot be edited. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders an editor once its initial values have loaded. */
export function EditorLoader<Data>({ title, query, children }: EditorLoaderProps<Data>): ReactNode {
  const closeScreen = useCloseScreen();
  // The values load within a frame or two, so a header drawn now would only delay the editor's own.
  if (query.isPending) return <LoadingState />;
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header leading="close" title={title} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            title="There’s nothing to edit here"
            message="It may have been deleted, or the day hasn’t come yet."
          >
            <Button label="Go back" onPress={closeScreen} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
