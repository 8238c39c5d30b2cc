import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/ui/header';
import { Overlay } from '@/components/ui/overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A `ScrollBody` or a list. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet for short lists and small forms. Open while mounted. */
export const Sheet = ({ title, onClose, children, footer }: SheetProps): ReactElement => (
  <Overlay place="bottom" onClose={onClose}>
    <View
      className="shrink overflow-hidden rounded-t-xl bg-background"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
      testID="sheet">
      <Header title={title} leave="close" onLeave={onClose} />
      {children}
      {footer && <View className="gap-2 border-t border-border px-4 py-2">{footer}</View>}
    </View>
  </Overlay>
);
