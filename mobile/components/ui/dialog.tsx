import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FormScroll } from '@/components/ui/form-scroll';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centred box for a question or one input. Open while mounted. */
export const Dialog = ({ title, onClose, children }: DialogProps): ReactElement => (
  <Overlay place="centre" onClose={onClose}>
    <View className="shrink rounded-xl border border-border bg-background" testID="dialog">
      <FormScroll contentContainerClassName="gap-3 p-5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
      </FormScroll>
    </View>
  </Overlay>
);
