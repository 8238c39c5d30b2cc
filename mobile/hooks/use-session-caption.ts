import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import type { Session } from '@pachinko-ledger/core/schemas/session';

import { useFormats } from '@/i18n/formats';

/** When and where a session is played: 5月1日(金) 10:00 · 20スロ · 駅前ホール */
export const useSessionCaption = (): ((session: Session) => string) => {
  const formats = useFormats();

  return (session) =>
    [
      `${formats.shortDate(session.date)} ${session.startTime ?? ''}`.trim(),
      formats.corner(cornerKey(session)),
      ...(session.store ? [session.store.name] : []),
    ].join(' · ');
};
