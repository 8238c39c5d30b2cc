import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a finished session in the editor and one in progress on the counter. */
export const useOpenSession = (): ((session: Session) => void) => {
  const navigation = useNavigation();

  return useCallback(
    ({ id, isInProgress }) => {
      if (!isInProgress) return navigation.navigate('SessionEditor', { id });
      navigation.navigate('Tabs', { screen: 'Count', params: { sessionId: id } }, { pop: true });
    },
    [navigation]
  );
};
