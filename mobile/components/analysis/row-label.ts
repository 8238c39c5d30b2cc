import type { AnalysisRow } from '@pachinko-ledger/core/rules/analysis';
import { NO_VALUE, type Axis } from '@pachinko-ledger/core/rules/axes';
import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';

/** What a row of an axis is called. A group's name is not in its sessions: pass it as `name`. */
export const labelRow = (
  t: TFunction,
  formats: Formats,
  axis: Axis,
  { key, name }: Pick<AnalysisRow, 'key' | 'name'>
): string => {
  if (key === NO_VALUE) return t('common.none');

  switch (axis) {
    case 'lifetime':
      return t('analysis.axis.lifetime');
    case 'year':
    case 'dayOfMonth':
    case 'startHour':
      return t(`analysis.row.${axis}`, { number: Number(key) });
    case 'month':
      return formats.month(key);
    case 'weekday':
      return t('analysis.row.weekday', { weekday: formats.weekday(Number(key)) });
    case 'gameType':
      return t(key === 'slot' ? 'common.gameType.slot' : 'common.gameType.pachinko');
    case 'rateTier':
      return formats.corner(key);
    case 'jointPlay':
      return t(key === 'joint' ? 'analysis.row.joint' : 'analysis.row.solo');
    case 'group':
      return name ?? t('analysis.row.formerGroup');
    case 'machine':
    case 'store':
      return name ?? t(`analysis.axis.${axis}`);
    case 'tag':
      return key;
  }
};
