import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface BackupActionProps extends ComponentProps<typeof Button> {
  heading: string;
  intro: string;
}

const BackupAction = ({ heading, intro, ...button }: BackupActionProps): ReactElement => (
  <View className="gap-2 pb-2">
    <Text role="heading" variant="strong">
      {heading}
    </Text>
    <Text variant="note">{intro}</Text>
    <Button {...button} />
  </View>
);

export default BackupAction;
