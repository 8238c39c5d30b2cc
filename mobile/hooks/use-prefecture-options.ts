import { PREFECTURE_NAMES, PREFECTURES } from '@pachinko-ledger/core/rules/prefectures';
import { useTranslation } from 'react-i18next';

export const usePrefectureOptions = (): { value: string; label: string }[] => {
  const isJapanese = useTranslation().i18n.language === 'ja';

  return PREFECTURES.map((value) => ({
    value,
    label: isJapanese ? value : PREFECTURE_NAMES[value],
  }));
};
