import { expect, type Locator, type Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { openApp, shown } from './app';

export interface Point {
  x: number;
  y: number;
}

export const key = (page: Page, index = 0) => shown(page, 'counter-button').nth(index);
export const countOn = (page: Page, index = 0) => key(page, index).getByTestId('counter-value');

export const tapKey = async (page: Page, index: number, times: number) => {
  for (let tap = 0; tap < times; tap++) await key(page, index).tap();
};

export const startCounting = async (page: Page) => {
  await openApp(page, '/count');
  await shown(page, 'start-counting').tap();
  await expect(countOn(page)).toHaveText('0');
};

export const centreOf = async (target: Locator): Promise<Point> => {
  const box = (await target.boundingBox())!;

  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

/** Real touches, sent on the test's clock without waiting for the page to take them. */
export const fingersOn = async (page: Page) => {
  const devtools = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...points: Point[]) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  const press = async (point: Point, ms: number) => {
    const down = send('touchStart', point);

    await sleep(ms);
    await Promise.all([down, send('touchEnd')]);
  };

  const drum = async (point: Point, taps: number, perSecond: number) => {
    const start = performance.now();
    const presses = [];

    for (let tap = 0; tap < taps; tap++) {
      await sleep(Math.max(0, start + (tap * 1000) / perSecond - performance.now()));
      presses.push(send('touchStart', point));
      await sleep(25);
      presses.push(send('touchEnd'));
    }
    await Promise.all(presses);
  };

  const slowCpu = (rate: number) => devtools.send('Emulation.setCPUThrottlingRate', { rate });

  return { send, press, drum, slowCpu };
};
