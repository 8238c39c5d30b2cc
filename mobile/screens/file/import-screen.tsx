import { missingRoles } from '@pachinko-ledger/core/rules/csv/columns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ImportDone from '@/components/file/import-done';
import ImportReview from '@/components/file/import-review';
import WorkStatus from '@/components/file/work-status';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import { useCsvImport } from '@/hooks/use-csv-import';

import type { StackProps } from '@/navigation/routes';

const ImportScreen = ({ navigation }: StackProps<'Import'>): ReactElement => {
  const { t } = useTranslation();
  const { preview, outcome, progress, failure, choose, change, confirm } = useCsvImport();

  const isBusy = progress !== undefined;
  const isFirstFile = !preview && !outcome;
  const count = preview?.plan.sessions.length ?? 0;
  const canConfirm = preview?.plan.excess === 0 && missingRoles(preview.choices.roles).length === 0;

  const chooseButton = (
    <Button
      variant={isFirstFile ? 'filled' : 'plain'}
      icon="document-outline"
      label={t(isFirstFile ? 'file.import.choose' : 'file.import.chooseAnother')}
      isDisabled={isBusy}
      onPress={choose}
      testID="import-choose"
    />
  );

  const footer = (
    <>
      <WorkStatus progress={progress} failure={failure} />
      {isFirstFile && chooseButton}
      {preview && (
        <Button
          label={
            canConfirm && count === 0
              ? t('file.import.confirmNothing')
              : t('file.import.confirm', { count })
          }
          isDisabled={isBusy || !canConfirm}
          onPress={confirm}
          testID="import-confirm"
        />
      )}
      {outcome && (
        <Button
          label={t('file.import.openLedger')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Ledger' })}
          testID="import-open-ledger"
        />
      )}
    </>
  );

  return (
    <Screen title={t('file.import.title')} leave="back" footer={footer}>
      <ScrollBody>
        {isFirstFile && (
          <>
            <Text>{t('file.import.intro')}</Text>
            <Text variant="note">{t('file.import.needs')}</Text>
          </>
        )}
        {preview && (
          <ImportReview preview={preview} onChange={(choices) => isBusy || change(choices)} />
        )}
        {outcome && <ImportDone outcome={outcome} />}
        {!isFirstFile && chooseButton}
      </ScrollBody>
    </Screen>
  );
};

export default ImportScreen;
