import { zodResolver } from '@hookform/resolvers/zod';
import { isPar } from '@pachinko-ledger/core/rules/balance';
import {
  cornerKey,
  cornerPrice,
  DEFAULT_CORNERS,
  judgeExchange,
  NOMINAL_PRICES,
  parCorner,
} from '@pachinko-ledger/core/rules/corner';
import { entryOfRate } from '@pachinko-ledger/core/rules/rate-entry';
import { ratePresets } from '@pachinko-ledger/core/rules/rate-presets';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import GameTypeChoice from '@/components/store/game-type-choice';
import RateField from '@/components/store/rate-field';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

import { confirmDiscard } from '@/hooks/use-leave-guard';

import { cornerFormSchema, validRate, type CornerValues } from '@/forms/corner-schema';

import { useFormats } from '@/i18n/formats';
import { shownPrice, usualStyle } from '@/i18n/rates';

import { ask } from '@/lib/ask';

interface CornerSheetProps {
  value: Corner;
  /** The store's corners, offered beside the usual prices. */
  known: readonly Corner[];
  canChangeGameType?: boolean;
  onSave: (corner: Corner) => void | Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** One corner a price, highest first: the known one, else par. */
const cornersToOffer = (gameType: GameType, known: readonly Corner[]): Corner[] => {
  const all = [...NOMINAL_PRICES[gameType].map((price) => parCorner(gameType, price)), ...known];
  const byKey = new Map(all.map((corner) => [cornerKey(corner), corner]));

  return [...byKey.values()]
    .filter((corner) => corner.gameType === gameType)
    .sort((a, b) => cornerPrice(b) - cornerPrice(a));
};

const CornerSheet = ({
  value,
  known,
  canChangeGameType = false,
  onSave,
  onClose,
  children,
}: CornerSheetProps): ReactElement => {
  const { t, i18n } = useTranslation();
  const formats = useFormats();

  const valuesOf = (corner: Corner): CornerValues => ({
    gameType: corner.gameType,
    lend: entryOfRate(corner.lend, usualStyle('lend', i18n.language)),
    exchange: isPar(corner)
      ? null
      : entryOfRate(corner.exchange, usualStyle('exchange', i18n.language)),
  });
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    defaultValues: valuesOf(value),
    resolver: zodResolver(cornerFormSchema(t)),
  });
  const [gameType, lend, exchange] = useWatch({ control, name: ['gameType', 'lend', 'exchange'] });

  const { errors, isDirty, isSubmitted } = formState;
  const lendRate = validRate(lend);
  const tier = { gameType, lend: lendRate ?? value.lend };
  const offered = cornersToOffer(gameType, known);
  const parEntry = lendRate ? entryOfRate(lendRate, usualStyle('exchange', i18n.language)) : lend;
  const edit = { shouldDirty: true, shouldValidate: isSubmitted };

  const handleCorner = (key: string, among = offered): void =>
    reset(valuesOf(among.find((corner) => cornerKey(corner) === key) ?? value));

  const handleSave = async (corner: Corner): Promise<void> => {
    const verdict = judgeExchange(corner);
    const isConfirmed =
      verdict === 'usual' ||
      (await ask({
        title: t(verdict === 'farBelowLend' ? 'store.farBelowLendTitle' : 'store.aboveLendTitle'),
        message: t('store.unusualMessage', {
          lend: shownPrice(corner.lend),
          exchange: shownPrice(corner.exchange),
        }),
        choices: [{ answer: 'use', label: t('store.unusualConfirm') }],
        cancelLabel: t('common.cancel'),
      }));

    if (isConfirmed) await onSave(corner);
  };

  const handleClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={t('store.rates')}
      onClose={handleClose}
      footer={
        <Button label={t('common.done')} onPress={handleSubmit(handleSave)} testID="save-rates" />
      }>
      <ScrollBody>
        {canChangeGameType && (
          <GameTypeChoice
            value={gameType}
            onChange={(type) =>
              handleCorner(cornerKey(DEFAULT_CORNERS[type]), cornersToOffer(type, known))
            }
            testID="corner-game-type"
          />
        )}
        <Choice
          label={t('store.corner')}
          options={offered
            .map(cornerKey)
            .map((key) => ({ value: key, label: formats.corner(key) }))}
          value={cornerKey(tier)}
          onChange={handleCorner}
          testID="corner"
        />
        <RateField
          side="lend"
          gameType={gameType}
          value={lend}
          onChange={(entry) => setValue('lend', entry, edit)}
          presets={ratePresets(gameType, cornerPrice(tier), 'lend')}
          error={errors.lend?.message}
        />
        <RateField
          side="exchange"
          gameType={gameType}
          value={exchange ?? parEntry}
          onChange={(entry) => setValue('exchange', entry, edit)}
          presets={ratePresets(gameType, cornerPrice(tier), 'exchange')}
          par={{ isOn: exchange === null, onChoose: () => setValue('exchange', null, edit) }}
          error={errors.exchange?.message}
        />
        {children}
      </ScrollBody>
    </Sheet>
  );
};

export default CornerSheet;
