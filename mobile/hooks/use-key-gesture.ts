import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { stepCell } from '@/hooks/count-actions';

const HOLD_MS = 500;
// By default a long press gives up after 10 points of drift, and a tap accepts a whole swipe.
const DRIFT = 30;
// The hold bar waits this long, so that an ordinary tap never shows it.
const HOLD_SHOWN_AFTER_MS = 150;

interface KeyGesture {
  gesture: ComposedGesture;
  /** 1 under a finger. */
  pressed: SharedValue<number>;
  /** Runs from 0 to 1 as a hold nears its subtraction. */
  held: SharedValue<number>;
  /** Fades to 0 from 1 after an addition, and from -1 after a subtraction. */
  flash: SharedValue<number>;
  step: (amount: 1 | -1) => void;
}

export const useKeyGesture = (cell: string): KeyGesture => {
  const pressed = useSharedValue(0);
  const held = useSharedValue(0);
  const flash = useSharedValue(0);

  return useMemo(() => {
    const step = (amount: 1 | -1): void => {
      if (!stepCell(cell, amount)) return;
      flash.set(amount);
      flash.set(withTiming(0, { duration: amount > 0 ? 220 : 600 }));
    };
    const press = (): void => {
      const timing = { duration: HOLD_MS - HOLD_SHOWN_AFTER_MS, easing: Easing.linear };

      pressed.set(1);
      // It tells the time left, so it runs even with Reduce Motion.
      held.set(withDelay(HOLD_SHOWN_AFTER_MS, withTiming(1, timing), ReduceMotion.Never));
    };
    const release = (): void => {
      pressed.set(withTiming(0, { duration: 120 }));
      held.set(0);
    };

    const hold = Gesture.LongPress()
      .minDuration(HOLD_MS)
      .maxDistance(DRIFT)
      .shouldCancelWhenOutside(false)
      .runOnJS(true)
      .withTestId(`hold ${cell}`)
      .onBegin(press)
      .onStart(() => {
        held.set(0);
        step(-1);
      })
      .onFinalize(release);
    const tap = Gesture.Tap()
      .maxDuration(10_000)
      .maxDistance(DRIFT)
      .shouldCancelWhenOutside(false)
      .runOnJS(true)
      .withTestId(`tap ${cell}`)
      .onEnd((_event, isTap) => isTap && step(1));

    return { gesture: Gesture.Exclusive(hold, tap), pressed, held, flash, step };
  }, [cell, flash, held, pressed]);
};
