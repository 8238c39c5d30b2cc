import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState } from '@/components/ui/states';

import { describeApiFailure } from '@/i18n/api-failure';

import { isRefusal } from '@/lib/api-failure';

interface QueryGateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactElement;
}

/** Draws what was fetched, a spinner until then, or the failure with Retry. */
const QueryGate = <Data,>({ query, children }: QueryGateProps<Data>): ReactElement => {
  const { t } = useTranslation();

  // After a refusal, what was fetched earlier is no longer the player's to see.
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  return query.error ? (
    <ErrorState message={describeApiFailure(t, query.error)} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
};

export default QueryGate;
