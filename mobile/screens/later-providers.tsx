import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { queryClient } from '@/hooks/query-client';

/** Wraps every screen but the Ledger. */
const LaterProviders = ({ children }: { children: ReactElement }): ReactElement => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

export default LaterProviders;
