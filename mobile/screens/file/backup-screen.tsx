import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BackupAction from '@/components/file/backup-action';
import RestorePreview from '@/components/file/restore-preview';
import WorkStatus from '@/components/file/work-status';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';

import { useBackup } from '@/hooks/use-backup';

import { ask } from '@/lib/ask';

const BackupScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { chosen, isRestored, progress, failure, save, choose, restore } = useBackup();

  const isBusy = progress !== undefined;

  const handleRestore = async (): Promise<void> => {
    const answer = await ask({
      title: t('file.backup.question'),
      message: t('file.backup.warning'),
      choices: [{ answer: 'replace', label: t('file.backup.replace'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });

    if (answer) await restore();
  };

  const footer = (chosen || isRestored || isBusy || failure) && (
    <>
      <WorkStatus progress={progress} failure={failure} />
      {isRestored && <Notice message={t('file.backup.done')} testID="restore-done" />}
      {chosen && (
        <Button
          variant="destructive"
          label={t('file.backup.confirm')}
          isDisabled={isBusy}
          onPress={handleRestore}
          testID="restore-confirm"
        />
      )}
    </>
  );

  return (
    <Screen title={t('file.backup.title')} leave="back" footer={footer}>
      <ScrollBody key={chosen ? 'preview' : 'start'}>
        {chosen && <RestorePreview backup={chosen} />}
        <BackupAction
          heading={t('file.backup.saveHeading')}
          intro={t('file.backup.saveIntro')}
          variant={chosen ? 'outline' : 'filled'}
          icon="share-outline"
          label={t('file.backup.save')}
          isDisabled={isBusy}
          onPress={save}
          testID="backup-save"
        />
        <BackupAction
          heading={t('file.backup.restoreHeading')}
          intro={t('file.backup.restoreIntro')}
          variant="outline"
          icon="document-outline"
          label={t('file.backup.choose')}
          isDisabled={isBusy}
          onPress={choose}
          testID="restore-choose"
        />
      </ScrollBody>
    </Screen>
  );
};

export default BackupScreen;
