import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Segments from '@/components/ledger/segments';

import { chooseUnit, useDisplayUnit } from '@/hooks/use-display-unit';

const UNITS = ['yen', 'units'] as const;

const UnitToggle = ({ testID }: { testID: string }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Segments
      label={t('ledger.unit.label')}
      options={UNITS.map((value) => ({
        value,
        label: t(`ledger.unit.short.${value}`),
        spokenLabel: t(`ledger.unit.${value}`),
      }))}
      value={useDisplayUnit()}
      onChange={chooseUnit}
      className="rounded-lg bg-muted"
      testID={testID}
    />
  );
};

export default UnitToggle;
