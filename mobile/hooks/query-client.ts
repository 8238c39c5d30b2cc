import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/lib/api-failure';

// With `networkMode: 'always'` a call made offline fails and says so, where it would wait unseen.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});
