import { useEffect, useState } from 'react';

/** Runs `work` once the coming frame is on the screen. Returns a way to cancel it. */
export const afterPaint = (work: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));

  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};

/** `value`, one frame late. Unlike a deferred value it never holds that frame up. */
export const useAfterPaint = <Value>(value: Value): Value => {
  const [shown, setShown] = useState(value);

  useEffect(() => afterPaint(() => setShown(value)), [value]);
  return shown;
};
