import { PRESETS, type Family } from '@pachinko-ledger/core/rules/machine-presets';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SetupSummaryRow from '@/components/machine/setup-summary-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionBand } from '@/components/ui/section-band';
import { Sheet } from '@/components/ui/sheet';

import { useSetUpMachines } from '@/hooks/use-set-up-machines';

import { ask } from '@/lib/ask';

interface CopySetupSheetProps {
  machineId: string;
  onCopy: (setup: MachineSetup) => void;
  onClose: () => void;
}

const CopySetupSheet = ({ machineId, onCopy, onClose }: CopySetupSheetProps): ReactElement => {
  const { t } = useTranslation();
  const others = useSetUpMachines().filter(({ id }) => id !== machineId);

  const handleChoose = async (name: string, setup: MachineSetup): Promise<void> => {
    const answer = await ask({
      title: t('machine.copy.confirmTitle', { name }),
      message: t('machine.keepsPast'),
      choices: [{ answer: 'replace', label: t('machine.copy.confirm'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });

    if (answer) onCopy(setup);
  };

  return (
    <Sheet title={t('machine.copy.action')} onClose={onClose}>
      <ScrollBody isFlush>
        {others.length > 0 && <SectionBand title={t('machine.setUp')} />}
        {others.map(({ id, name, gameType, setup }) => (
          <SetupSummaryRow
            key={id}
            name={name}
            gameType={gameType}
            setup={setup}
            onPress={() => handleChoose(name, setup)}
          />
        ))}
        <SectionBand title={t('machine.copy.presets')} />
        {(Object.keys(PRESETS) as Family[]).map((family) => {
          const name = t(`machine.families.${family}`);

          return (
            <SetupSummaryRow
              key={family}
              name={name}
              gameType={family === 'pachinko' ? 'pachinko' : 'slot'}
              setup={PRESETS[family]}
              onPress={() => handleChoose(name, PRESETS[family])}
            />
          );
        })}
      </ScrollBody>
    </Sheet>
  );
};

export default CopySetupSheet;
