import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

interface ScrollBodyProps {
  children: ReactNode;
  /** For full-width rows and bands, which bring their own gutters. */
  isFlush?: boolean;
  ref?: Ref<ScrollView>;
}

export const ScrollBody = ({ children, isFlush = false, ref }: ScrollBodyProps): ReactElement => (
  <ScrollView
    ref={ref}
    keyboardShouldPersistTaps="handled"
    contentContainerClassName={isFlush ? 'pb-8' : 'gap-4 px-4 pb-8 pt-1'}>
    {children}
  </ScrollView>
);
