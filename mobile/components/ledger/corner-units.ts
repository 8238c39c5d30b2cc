import { parseCornerKey } from '@pachinko-ledger/core/rules/corner';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';

/** What a figure counts: a corner's medals or balls, or yen where there is no corner. */
export const unitsOfCorner = (corner: string | undefined): GameType | undefined =>
  corner ? parseCornerKey(corner).gameType : undefined;
