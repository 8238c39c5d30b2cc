import { memo, type ComponentType, type ReactElement } from 'react';

import { LoadingState } from '@/components/ui/states';
import { Loaded } from '@/components/ui/loaded';

import { useLedgerState } from '@/hooks/use-ledger';

import type { PushedRoute, TabRoutes } from '@/navigation/routes';

import { defer } from '@/lib/deferred';

// One import for all: Metro would load whatever two of them shared before the first screen.
export const laterCode = defer(() => import('@/navigation/later-screens'));

export type LaterRoute = PushedRoute | Exclude<keyof TabRoutes, 'Ledger'> | 'Disclaimer';

/** A screen that waits for its code and for the whole ledger. */
export const laterScreen = (name: LaterRoute): ComponentType<object> => {
  const LaterScreen = (props: object): ReactElement => {
    const isReady = useLedgerState(({ status }) => status === 'ready');

    return (
      <Loaded code={laterCode}>
        {(screens) => {
          const Screen = screens[name] as ComponentType<object>;

          return isReady ? (
            <screens.LaterProviders>
              <Screen {...props} />
            </screens.LaterProviders>
          ) : (
            <LoadingState />
          );
        }}
      </Loaded>
    );
  };

  return memo(LaterScreen);
};
