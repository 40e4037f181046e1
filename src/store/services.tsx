import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import type { Services } from '@/api/services';

// By default a loaded query waits for a timer, and so for the next frame, before it renders.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

const ServicesContext = createContext<Services | null>(null);

function createQueryClient({ crashReporter }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.meta?.reportsErrors) crashReporter.reportError(error);
      },
    }),
    // Data changes only through this app's writes, and each write invalidates the queries.
    defaultOptions: { queries: { staleTime: Infinity, retry: false, networkMode: 'always' } },
  });
}

/** Mounting this provider is one launch of the app: all stores and cached queries start empty. */
export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  // The copy gives this launch its own key for `defineStore`.
  const [launchServices] = useState(() => ({ ...services }));
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <ServicesContext value={launchServices}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
