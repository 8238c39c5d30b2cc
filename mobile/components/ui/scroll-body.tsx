import type { ReactElement, ReactNode } from 'react';

import { FormScroll } from '@/components/ui/form-scroll';

interface ScrollBodyProps {
  children: ReactNode;
  /** For full-width rows and bands, which bring their own gutters. */
  isFlush?: boolean;
}

export const ScrollBody = ({ children, isFlush = false }: ScrollBodyProps): ReactElement => (
  <FormScroll contentContainerClassName={isFlush ? 'pb-8' : 'gap-4 px-4 pb-8 pt-1'}>
    {children}
  </FormScroll>
);
