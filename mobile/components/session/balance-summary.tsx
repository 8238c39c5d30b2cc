import {
  balanceYen,
  gapYen,
  isPar,
  isYenOnly,
  netUnits,
  type Amounts,
} from '@pachinko-ledger/core/rules/balance';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SignedAmount from '@/components/money/signed-amount';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

interface BalanceSummaryProps {
  /** Undefined while an amount cannot be read. */
  amounts: (Amounts & { gameType: GameType }) | undefined;
}

/** Balance, net units and, at non-par, the gap. */
const BalanceSummary = ({ amounts }: BalanceSummaryProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  return (
    <View className="min-h-10 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="flex-row items-baseline gap-2">
        <Text variant="label">{t('common.balance')}</Text>
        {amounts ? (
          <SignedAmount value={balanceYen(amounts)} className="text-2xl" testID="session-balance" />
        ) : (
          <Text variant="title" testID="session-balance">
            —
          </Text>
        )}
      </View>
      {amounts && !isYenOnly(amounts) && (
        <View className="grow items-end">
          <Text variant="caption" testID="session-net">
            {t(`editor.net.${amounts.gameType}`)}{' '}
            {formats.signedUnits(netUnits(amounts), amounts.gameType)}
          </Text>
          {!isPar(amounts) && (
            <Text variant="caption" testID="session-gap">
              {t('editor.gap')} {formats.yen(gapYen(amounts))}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

export default BalanceSummary;
