import type { SeriesPoint } from '@pachinko-ledger/core/rules/chart-series';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';

import type { Size } from '@/components/chart/chart-layout';

export interface ChartProps extends Size {
  series: readonly SeriesPoint[];
  /** Medals or balls. Without it the values are yen. */
  unitsOf?: GameType;
  /** Where the time axis of an empty chart ends. */
  today: string;
}
