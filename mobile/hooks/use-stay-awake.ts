import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

export const useStayAwake = (isOn: boolean): void => {
  // Its own tag, because a view that is replaced lets go only after its successor has taken hold.
  const tag = useId();

  useEffect(() => {
    if (!isOn) return undefined;
    // A browser may refuse, as on a low battery. The screen then dims as usual.
    const activation = activateKeepAwakeAsync(tag);

    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isOn, tag]);
};
