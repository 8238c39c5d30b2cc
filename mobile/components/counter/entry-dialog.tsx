import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';

interface EntryDialogProps {
  title: string;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

const EntryDialog = ({ title, onSave, onClose, children }: EntryDialogProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <View className="flex-row gap-2">
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} className="flex-1" />
        <Button label={t('common.done')} onPress={onSave} className="flex-1" testID="entry-done" />
      </View>
    </Dialog>
  );
};

export default EntryDialog;
