import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  // A failure is shown at once with Retry, so calls are neither paused offline nor repeated.
  const callOptions = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      queries: { ...callOptions, refetchOnReconnect: true },
      mutations: { ...callOptions, gcTime: 0 },
    },
  });
}
