import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import UnitToggle from '@/components/ledger/unit-toggle';
import { IconButton } from '@/components/ui/icon-button';

interface LedgerActionsProps {
  isFilterOpen: boolean;
  isCalendarOpen: boolean;
  onToggleFilter: () => void;
  onToggleCalendar: () => void;
}

const LedgerActions = ({
  isFilterOpen,
  isCalendarOpen,
  onToggleFilter,
  onToggleCalendar,
}: LedgerActionsProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <UnitToggle testID="unit" />
      <IconButton
        icon={isFilterOpen ? 'close' : 'search'}
        variant={isFilterOpen ? 'filled' : 'outline'}
        label={t(isFilterOpen ? 'ledger.filter.clear' : 'ledger.filter.open')}
        onPress={onToggleFilter}
        testID="toggle-filter"
      />
      <IconButton
        icon={isCalendarOpen ? 'list' : 'calendar-outline'}
        label={t(isCalendarOpen ? 'ledger.showList' : 'ledger.showCalendar')}
        onPress={onToggleCalendar}
        testID="toggle-calendar"
      />
    </>
  );
};

export default memo(LedgerActions);
