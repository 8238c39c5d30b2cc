import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { parseAmount } from '@pachinko-ledger/core/rules/typed-number';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CarriedFields from '@/components/session/carried-fields';
import UnitsField from '@/components/session/units-field';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';

import type { SessionControl } from '@/forms/session-schema';

import { useFormats } from '@/i18n/formats';

const STEPS_YEN = [1000, 10_000];

interface AmountFieldsProps {
  control: SessionControl;
  /** Shown for a session that a machine move touches. */
  hasCarried: boolean;
}

const AmountFields = ({ control, hasCarried }: AmountFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const invest = useController({ control, name: 'investYen' }).field;

  const investYen = parseAmount(invest.value.trim() || '0', LIMITS.yen);

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <FormTextField
          isFigure
          control={control}
          name="investYen"
          label={t('editor.investYen')}
          placeholder="0"
          unit={t('editor.yenUnit')}
          className="flex-1"
          testID="invest-yen"
        />
        <UnitsField control={control} name="outUnits" label={t('editor.outUnits')} />
      </View>
      <View className="flex-row gap-2">
        {STEPS_YEN.map((step) => (
          <Button
            key={step}
            variant="soft"
            size="small"
            label={formats.signedYen(step)}
            accessibilityLabel={t('editor.addYen', { amount: formats.yen(step) })}
            isDisabled={typeof investYen !== 'number'}
            onPress={() => invest.onChange(String(Number(investYen) + step))}
            testID={`invest-step-${step}`}
          />
        ))}
      </View>
      {hasCarried && <CarriedFields control={control} />}
    </View>
  );
};

export default AmountFields;
