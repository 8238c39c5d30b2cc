import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CornerSheet from '@/components/store/corner-sheet';
import { PickerField } from '@/components/ui/picker-field';

import { useFormats } from '@/i18n/formats';
import { describeRates } from '@/i18n/rates';

interface AssumedRatesProps {
  value: Corner;
  onChange: (corner: Corner) => void;
  hint?: string;
}

const AssumedRates = ({ value, onChange, hint }: AssumedRatesProps): ReactElement => {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);

  const handleSave = (corner: Corner): void => {
    setIsOpen(false);
    onChange(corner);
  };

  return (
    <>
      <PickerField
        label={t('file.import.rates', { corner: formats.corner(cornerKey(value)) })}
        hint={hint}
        value={describeRates(t, value, i18n.language)}
        onPress={() => setIsOpen(true)}
        testID={`import-rates-${value.gameType}`}
      />
      {isOpen && (
        <CornerSheet
          value={value}
          known={[value]}
          onSave={handleSave}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default AssumedRates;
