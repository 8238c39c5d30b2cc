import { createContext, use, useEffect, useId, type RefObject } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

interface EnclosingOverlay {
  id: string;
  /** Where a `Screen` inside the overlay leaves what its leave button does. */
  screenLeave?: RefObject<(() => void) | undefined>;
}

export const OverlayContext = createContext<EnclosingOverlay>({ id: 'app' });

/** For the app and for each overlay, the overlay that is presented over it. */
const usePresented = create<Record<string, string | undefined>>(() => ({}));

interface OverlayTurn {
  id: string;
  isDue: boolean;
  onShow: () => void;
}

/**
 * iOS refuses a modal while a sibling is presented, and React Native never tries again. So an
 * overlay that opens meanwhile, such as on a late answer from the server, waits for its turn.
 */
export const useOverlayTurn = (): OverlayTurn => {
  const id = useId();
  const parentId = use(OverlayContext).id;
  const isDue = usePresented((presented) => (presented[parentId] ?? id) === id);

  useEffect(
    () => () => {
      if (usePresented.getState()[parentId] !== id) return;
      usePresented.setState(({ [parentId]: _closed, ...others }) => others, true);
    },
    [id, parentId]
  );

  // Not on mounting: an overlay on a covered screen is not presented, and must hold up no other.
  const onShow = (): void => {
    if (Platform.OS === 'ios') usePresented.setState({ [parentId]: id });
  };

  return { id, isDue, onShow };
};
