import { zodResolver } from '@hookform/resolvers/zod';
import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { PickerField } from '@/components/ui/picker-field';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

import { assumedRatesSchema } from '@/forms/assumed-rates-schema';

import { useFormats } from '@/i18n/formats';

interface AssumedRatesProps {
  value: Corner;
  onChange: (corner: Corner) => void;
  hint?: string;
}

const AssumedRates = ({ value, onChange, hint }: AssumedRatesProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const { gameType, lend, exchange } = value;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(assumedRatesSchema(t, gameType)),
    defaultValues: { lend: String(lend.units), exchange: String(exchange.units) },
  });

  const label = t('file.import.rates', { gameType: t(`common.gameType.${gameType}`) });

  const handleDone = handleSubmit((corner) => {
    setIsOpen(false);
    onChange(corner);
  });

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        value={t('file.import.rateSummary', {
          corner: formats.corner(cornerKey(value)),
          exchange: formats.units(exchange.units, gameType),
        })}
        onPress={() => setIsOpen(true)}
        testID={`import-rates-${gameType}`}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={handleDone} testID="rates-done" />}>
          <ScrollBody>
            {(['lend', 'exchange'] as const).map((name) => (
              <FormTextField
                key={name}
                control={control}
                name={name}
                label={t(`file.import.${name}`)}
                unit={t(`common.unit.${gameType}`)}
                isFigure
                testID={`rates-${name}`}
              />
            ))}
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
};

export default AssumedRates;
