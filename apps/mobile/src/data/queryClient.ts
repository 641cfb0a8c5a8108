import { MINUTE_MS } from '@goreto/core/startup';
import { QueryClient } from '@tanstack/react-query';

// `networkMode: 'always'` lets a request fail offline instead of pausing, so a screen can say so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS },
    mutations: { networkMode: 'always' },
  },
});
