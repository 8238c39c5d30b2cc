import { gapUnits, gapYen, isPar } from '@pachinko-ledger/core/rules/balance';
import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import type { Play } from '@pachinko-ledger/core/schemas/session';

import type { Formats } from '@/i18n/formats';

/** Cash, then the stored and carried units that went in with it. */
export const describeInvest = (formats: Formats, play: Play): string => {
  const spent = play.investStored + play.carriedIn;
  if (spent === 0) return formats.yen(play.investYen);

  const units = formats.units(spent, play.gameType);

  return play.investYen === 0 ? units : `${formats.yen(play.investYen)} + ${units}`;
};

export const describeOut = (formats: Formats, play: Play): string =>
  play.returnYen !== undefined && play.outUnits === 0
    ? formats.yen(play.returnYen)
    : formats.units(play.outUnits, play.gameType);

/** Absent at par and where no units came out. */
export const describeGap = (
  formats: Formats,
  play: Play,
  unit: DisplayUnit
): string | undefined => {
  if (isPar(play) || play.outUnits === 0) return undefined;
  return unit === 'yen' ? formats.yen(gapYen(play)) : formats.units(gapUnits(play), play.gameType);
};
