import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'counter';

export const useStayAwake = (isOn: boolean): void => {
  useEffect(() => {
    if (!isOn) return undefined;
    // A browser may refuse, as on a low battery. The screen then dims as usual.
    const activation = activateKeepAwakeAsync(TAG);

    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  }, [isOn]);
};
