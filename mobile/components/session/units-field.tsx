import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';

import type { SessionControl } from '@/forms/session-schema';

const TEST_IDS = {
  outUnits: 'out-units',
  investStored: 'invest-stored',
  deposit: 'deposit',
  carriedIn: 'carried-in',
  carriedOut: 'carried-out',
};

interface UnitsFieldProps {
  control: SessionControl;
  name: keyof typeof TEST_IDS;
  label: string;
}

/** Half a row for a number of medals or balls. */
const UnitsField = ({ control, name, label }: UnitsFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { gameType } = useWatch({ control, name: 'corner' });

  return (
    <FormTextField
      isFigure
      control={control}
      name={name}
      label={label}
      placeholder="0"
      unit={t(`common.unit.${gameType}`)}
      className="flex-1"
      testID={TEST_IDS[name]}
    />
  );
};

export default UnitsField;
