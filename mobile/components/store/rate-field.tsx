import { compareRates } from '@pachinko-ledger/core/rules/balance';
import {
  entryOfRate,
  entryInStyle,
  type RateEntry,
  type RateStyle,
} from '@pachinko-ledger/core/rules/rate-entry';
import type { GameType, Rate } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { validRate } from '@/forms/corner-schema';

import { describeRate, shownPrice, usualStyle, type RateSide } from '@/i18n/rates';

const STYLES: RateStyle[] = ['per1000', 'per100', 'yenEach', 'prize'];

interface RateFieldProps {
  side: RateSide;
  gameType: GameType;
  value: RateEntry;
  onChange: (entry: RateEntry) => void;
  presets: Rate[];
  /** The exchange side's shortcut. */
  par?: { isOn: boolean; onChoose: () => void };
  error?: string;
}

const RateField = ({
  side,
  gameType,
  value,
  onChange,
  presets,
  par,
  error,
}: RateFieldProps): ReactElement => {
  const { t, i18n } = useTranslation();

  const rate = validRate(value);
  const presetStyle = usualStyle(side, i18n.language);

  // The same rate is said anew where that is exact; otherwise the player types it.
  const handleStyle = (style: RateStyle): void =>
    onChange((rate && entryInStyle(rate, style)) ?? { style, amount: '', prizeYen: '' });

  return (
    <Field error={error} className="gap-2">
      <View className="flex-row items-baseline justify-between">
        <Text variant="strong">{t(`store.${side}`)}</Text>
        <Text variant="figure" className="text-sm text-primary" testID={`${side}-price`}>
          {rate && t(`store.eachWorth.${gameType}`, { price: shownPrice(rate) })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {par && (
          <Chip
            label={t('store.par')}
            isSelected={par.isOn}
            onPress={par.onChoose}
            testID="exchange-par"
          />
        )}
        {presets.map((preset) => (
          <Chip
            key={preset.units}
            label={describeRate(t, preset, gameType, presetStyle)}
            isSelected={!par?.isOn && rate && compareRates(rate, preset) === 0}
            onPress={() => onChange(entryOfRate(preset, presetStyle))}
            testID={`${side}-preset-${preset.units}`}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <TextField
          isFigure
          inputMode="decimal"
          aria-label={t(`store.${side}`)}
          selectTextOnFocus
          value={value.amount}
          onChangeText={(amount) => onChange({ ...value, amount })}
          unit={value.style === 'yenEach' ? t('editor.yenUnit') : t(`common.unit.${gameType}`)}
          className="flex-1"
          testID={`${side}-amount`}
        />
        <SelectField
          isLabelHidden
          label={t('store.styleLabel')}
          options={STYLES.map((style) => ({ value: style, label: t(`store.style.${style}`) }))}
          value={value.style}
          onChange={handleStyle}
          className="w-36"
          testID={`${side}-style`}
        />
      </View>
      {value.style === 'prize' && (
        <TextField
          isFigure
          label={t('store.prizeYen')}
          value={value.prizeYen}
          onChangeText={(prizeYen) => onChange({ ...value, prizeYen })}
          unit={t('editor.yenUnit')}
          testID={`${side}-prize`}
        />
      )}
    </Field>
  );
};

export default RateField;
