import { isNoMachineId } from '@pachinko-ledger/core/rules/machine-presets';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { GameType, PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CopySetupSheet from '@/components/machine/copy-setup-sheet';
import SetupSections from '@/components/machine/setup-sections';
import { Button } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import { commitLedger, commitOrReport } from '@/hooks/use-ledger';
import { planSetupEdit, useMachineSetup } from '@/hooks/use-machine-setup';

interface SetupBodyProps {
  machine: PlaceRef;
  gameType: GameType;
  onPublish: () => void;
  onBrowse: () => void;
}

/** Each edit is saved as it is made, so leaving loses nothing. */
const SetupBody = ({ machine, gameType, onPublish, onBrowse }: SetupBodyProps): ReactElement => {
  const { t } = useTranslation();
  const [isCopying, setIsCopying] = useState(false);
  const setup = useMachineSetup(machine, gameType);

  const isRealMachine = !isNoMachineId(machine.id);

  const handleCopy = async (source: MachineSetup): Promise<void> => {
    if (await commitOrReport(planSetupEdit(machine, gameType, () => source))) setIsCopying(false);
  };

  return (
    <ScrollBody isFlush>
      <Text variant="strong" className="px-4 pb-3" testID="setup-machine">
        {isRealMachine ? machine.name : t(`machine.noMachine.${gameType}`)}
      </Text>
      <SetupSections
        setup={setup}
        onEdit={(edit) => commitLedger(planSetupEdit(machine, gameType, edit))}
      />
      <View className="gap-2 border-t border-border p-4">
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('machine.copy.action')}
          onPress={() => setIsCopying(true)}
          testID="setup-copy"
        />
        {isRealMachine && (
          <>
            <Button
              variant="outline"
              icon="cloud-upload-outline"
              label={t('machine.publishMemo')}
              onPress={onPublish}
              testID="publish-memo"
            />
            <Button
              variant="outline"
              icon="cloud-download-outline"
              label={t('machine.browseMemos')}
              onPress={onBrowse}
              testID="browse-memos"
            />
          </>
        )}
      </View>
      {isCopying && (
        <CopySetupSheet
          machineId={machine.id}
          onCopy={handleCopy}
          onClose={() => setIsCopying(false)}
        />
      )}
    </ScrollBody>
  );
};

export default SetupBody;
