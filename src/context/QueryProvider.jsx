import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../localization/getErrorMessage';
import { useToast } from './FeedbackContext';
import { useServices } from './ServicesContext';

function createQueryClient(showToast) {
  return new QueryClient({
    // Data is local: it is available offline and stale only after a change.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.showsOwnError) {
          showToast({ message: getErrorMessage(error) });
        }
      },
    }),
  });
}

/**
 * Refetches queries when their topic changes, and shows every failed mutation
 * in a toast unless it sets `meta: { showsOwnError: true }`.
 */
export function QueryProvider({ children }) {
  const { changes, platform } = useServices();
  const showToast = useToast();
  const [queryClient] = useState(() => createQueryClient(showToast));

  useEffect(
    () =>
      changes.subscribe(async ({ topic }) => {
        // Invalidation alone keeps a first fetch that began before the change.
        await queryClient.cancelQueries({ queryKey: [topic] });
        await queryClient.invalidateQueries({ queryKey: [topic] });
      }),
    [changes, queryClient],
  );

  // Results that depend on today's date may have aged in the background.
  useEffect(
    () =>
      platform.appState.subscribe(state => {
        if (state === 'active') {
          queryClient.invalidateQueries();
        }
      }),
    [platform, queryClient],
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
