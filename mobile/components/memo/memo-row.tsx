import type { Template } from '@pachinko-ledger/core/schemas/api/templates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeMemo } from '@/components/memo/memo-facts';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

interface MemoRowProps {
  memo: Template;
  onPress: () => void;
}

const MemoRow = ({ memo, onPress }: MemoRowProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const { buttons, memoFields } = memo;
  const names = [...buttons.map(({ name }) => name), ...memoFields.map(({ label }) => label)];
  const mark = (['isHidden', 'isMine', 'isReported'] as const).find((flag) => memo[flag]);

  return (
    <ListRow
      title={t('machine.summary', { buttons: buttons.length, fields: memoFields.length })}
      subtitle={names.join(t('machine.nameSeparator'))}
      onPress={onPress}
      testID="memo-row">
      <Text variant="caption">{describeMemo(t, formats, memo)}</Text>
      {mark && (
        <Text variant="caption" className="font-semibold text-foreground">
          {t(`memo.mark.${mark}`)}
        </Text>
      )}
    </ListRow>
  );
};

export default MemoRow;
