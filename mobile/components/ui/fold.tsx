import * as Collapsible from '@rn-primitives/collapsible';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface FoldProps {
  title: string;
  /** Opens the fold whenever it turns true. */
  isWanted: boolean;
  /** Holds the fold open, so that no error is out of sight. */
  hasError: boolean;
  children: ReactNode;
  testID?: string;
}

/** A part of a form that stays out of the way until it is needed. */
export const Fold = ({ title, isWanted, hasError, children, testID }: FoldProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(isWanted);
  const [wasWanted, setWasWanted] = useState(isWanted);

  if (isWanted !== wasWanted) {
    setWasWanted(isWanted);
    if (isWanted) setIsOpen(true);
  }
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <Collapsible.Root open={isOpen} onOpenChange={setIsOpen} className="border-t border-border">
      <Collapsible.Trigger
        testID={testID}
        className="min-h-12 flex-row items-center gap-2 active:opacity-70">
        <Text variant="strong" className="flex-1 text-left text-primary">
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Collapsible.Trigger>
      <Collapsible.Content>
        <View className="gap-3 pb-3">{children}</View>
      </Collapsible.Content>
    </Collapsible.Root>
  );
};
