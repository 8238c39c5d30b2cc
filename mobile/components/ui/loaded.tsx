import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState } from '@/components/ui/states';

import type { Deferred } from '@/lib/deferred';

interface LoadedProps<Module> {
  code: Deferred<Module>;
  children: (module: Module) => ReactElement;
}

/** Draws deferred code once it is there, with Retry if it does not arrive. */
export const Loaded = <Module,>({ code, children }: LoadedProps<Module>): ReactElement => {
  const { t } = useTranslation();
  const { module, isFailed } = code.useModule();

  useEffect(() => void code.load(), [code]);

  if (module) return children(module);
  return isFailed ? (
    <ErrorState message={t('common.loadFailed')} onRetry={code.load} />
  ) : (
    <LoadingState />
  );
};
