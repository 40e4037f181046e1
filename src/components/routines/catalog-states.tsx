import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { RemoteCatalog } from '@/store/routines/catalog';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { LoadingState } from '../ui/query-view';

interface CatalogProps {
  catalog: RemoteCatalog;
}

export function RetryCatalogButton({ catalog }: CatalogProps): ReactNode {
  return <Button label="Try again" isPending={catalog.isFetching} onPress={catalog.refreshCatalog} />;
}

export function UnreachableNotice({ catalog }: CatalogProps): ReactNode {
  return (
    <Notice
      icon={CloudOff}
      title="Can’t connect right now"
      message="Routines you’ve downloaded still play."
      actions={[{ label: catalog.isFetching ? 'Trying…' : 'Try again', onPress: catalog.refreshCatalog }]}
    />
  );
}

/** For a screen with no routine to show. `children` appear once the server has confirmed that there is none. */
export function CatalogFallback({ catalog, children }: CatalogProps & { children: ReactNode }): ReactNode {
  if (!catalog.isReachable) {
    return (
      <EmptyState
        title="Routines need a connection"
        message="They can’t be reached right now. Once they load, you can download any to play offline. The rest of Lulltide works as usual."
      >
        <RetryCatalogButton catalog={catalog} />
      </EmptyState>
    );
  }
  return catalog.routines === undefined ? <LoadingState /> : children;
}
