import { localDay } from '@pachinko-ledger/core/rules/calendar';
import type { Template } from '@pachinko-ledger/core/schemas/api/templates';
import type { TFunction } from 'i18next';

import type { Formats } from '@/i18n/formats';

/** A published memo's downloads and date, in one line. */
export const describeMemo = (t: TFunction, formats: Formats, memo: Template): string =>
  `${t('memo.downloads', { count: memo.downloads })} · ${formats.date(localDay(new Date(memo.publishedAt)))}`;
