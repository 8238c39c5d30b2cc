import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedgerState } from '@/hooks/use-ledger';

import { ask } from '@/lib/ask';

/** Tells the player when part of the stored ledger had to be set aside. */
export const useDamageReport = (): void => {
  const { i18n } = useTranslation();
  const isDamaged = useLedgerState((state) => state.isDamaged);

  useEffect(() => {
    if (!isDamaged) return;
    void ask({
      title: i18n.t('common.storage.damagedTitle'),
      message: i18n.t('common.storage.damaged'),
      choices: [],
      cancelLabel: i18n.t('common.storage.understood'),
    });
  }, [i18n, isDamaged]);
};
