import { INSET, type ChartLayout, type PlacedPoint } from '@/components/chart/chart-layout';

// Each function gives one SVG path, so a chart has the same few nodes however long the ledger is.

const MAX_BAR_WIDTH = 24;
const MIN_BAR_HEIGHT = 2;

const tenths = (value: number): number => Math.round(value * 10) / 10;

export const gridPath = ({ valueTicks, width }: ChartLayout): string =>
  valueTicks.map(({ y }) => `M0 ${tenths(y)}H${width}`).join('');

export const linePath = ({ points, zeroY }: ChartLayout): string =>
  `M${INSET} ${tenths(zeroY)}${points.map(({ x, y }) => `L${tenths(x)} ${tenths(y)}`).join('')}`;

export const dotsPath = (points: readonly PlacedPoint[], radius: number): string => {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  const circle = `${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;

  return points.map(({ x, y }) => `M${tenths(x - radius)} ${tenths(y)}${circle}`).join('');
};

/** A bar is never too short to see, and a month that broke even straddles the zero line. */
export const barsPath = (
  points: readonly PlacedPoint[],
  zeroY: number,
  slotWidth: number
): string => {
  const width = tenths(Math.max(1, Math.min(MAX_BAR_WIDTH, slotWidth * 0.7)));

  return points
    .map(({ x, y, value }) => {
      const height = Math.max(MIN_BAR_HEIGHT, Math.abs(y - zeroY));
      const top = zeroY - (height * (1 + Math.sign(value))) / 2;

      return `M${tenths(x - width / 2)} ${tenths(top)}h${width}v${tenths(height)}h${-width}z`;
    })
    .join('');
};
