import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import type { FileProgress } from '@/hooks/use-file-work';

interface WorkStatusProps {
  progress?: FileProgress;
  failure?: string;
}

const WorkStatus = ({ progress, failure }: WorkStatusProps): ReactElement | null => {
  const { t } = useTranslation();

  if (failure) return <Notice tone="error" message={failure} testID="file-failure" />;
  if (!progress) return null;

  const label = t(`file.step.${progress.step}`);
  const percent = Math.round(progress.done * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
      testID="file-progress">
      <Text variant="note">{label}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
};

export default WorkStatus;
