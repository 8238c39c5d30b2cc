import { buttonColorSchema, type ButtonColor } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';

import { usePalette } from '@/lib/use-palette';

interface ColorFieldProps {
  value: ButtonColor;
  onChange: (color: ButtonColor) => void;
}

const ColorField = ({ value, onChange }: ColorFieldProps): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t('machine.buttons.color');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {buttonColorSchema.options.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={t(`machine.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="h-11 grow basis-1/5 items-center justify-center rounded-lg active:opacity-70"
            style={{ backgroundColor: palette[`counter-${color}`] }}>
            {color === value && <Icon name="checkmark" size={24} />}
          </Pressable>
        ))}
      </View>
    </Field>
  );
};

export default ColorField;
