import { QueryClient } from '@tanstack/react-query';

// A request fails at once while offline, so that the screen can say so and offer a retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
