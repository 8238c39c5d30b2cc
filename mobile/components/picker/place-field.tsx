import type { PlaceKind } from '@pachinko-ledger/core/rules/own-places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { PickerField } from '@/components/ui/picker-field';

interface PlaceFieldProps {
  kind: PlaceKind;
  name: string | undefined;
  label: string | undefined;
  icon: IconName;
  /** The search, which is mounted only while it is open. */
  children: (close: () => void) => ReactElement;
}

const PlaceField = ({ kind, name, label, icon, children }: PlaceFieldProps): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handleClose = (): void => setIsOpen(false);

  return (
    <>
      <PickerField
        label={label}
        value={name}
        placeholder={t(`picker.${kind}.choose`)}
        icon={icon}
        onPress={() => setIsOpen(true)}
        testID={`pick-${kind}`}
      />
      {isOpen && (
        <Overlay place="full" onClose={handleClose}>
          {children(handleClose)}
        </Overlay>
      )}
    </>
  );
};

export default PlaceField;
