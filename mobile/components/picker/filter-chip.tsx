import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/choice';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

interface FilterChipProps {
  label: string;
  options: readonly Option<string>[];
  /** '' leaves the list unfiltered. */
  value: string;
  onChange: (value: string) => void;
  testID: string;
}

/** A filter with many options, which a sheet shows as a grid. */
const FilterChip = ({ label, options, value, onChange, testID }: FilterChipProps): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const chosen = options.find((option) => option.value === value);

  const handleOpen = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleChoose = (next: string): void => {
    setIsOpen(false);
    onChange(next);
  };

  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        accessibilityLabel={`${label}: ${chosen?.label ?? t('picker.all')}`}
        icon="chevron-down"
        isSelected={chosen !== undefined}
        onPress={handleOpen}
        testID={testID}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ScrollBody>
            <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
              {[{ value: '', label: t('picker.all') }, ...options].map((option) => (
                <Chip
                  key={option.value}
                  role="radio"
                  label={option.label}
                  isSelected={option.value === value}
                  onPress={() => handleChoose(option.value)}
                />
              ))}
            </View>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
};

export default FilterChip;
