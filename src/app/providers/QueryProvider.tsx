import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { getErrorMessage } from '../../shared/i18n';
import { LoadingBoundary, ToastContext, type ToastStore } from '../../shared/ui';
import { LoadingScreen } from '../LoadingScreen';

function createQueryClient(toastStore: ToastStore): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // All data is local and changes only through mutations, which invalidate what they touch.
      // Unused results are dropped, so that a reopened editor never starts from an outdated row.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: {
        networkMode: 'always',
        gcTime: 0,
        onError: error =>
          toastStore.getState().showToast({ message: getErrorMessage(error), tone: 'error' }),
      },
    },
  });
}

/** Provides the query cache, and reports each failed write in a toast. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const toastStore = useContext(ToastContext);
  const [queryClient] = useState(() => createQueryClient(toastStore));
  return (
    <QueryClientProvider client={queryClient}>
      <LoadingBoundary fallback={<LoadingScreen />}>{children}</LoadingBoundary>
    </QueryClientProvider>
  );
}
