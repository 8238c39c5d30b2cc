import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';

interface FabProps {
  label: string;
  onPress: () => void;
  testID?: string;
}

/** The list beneath needs `pb-24` to scroll clear of it. */
export const Fab = ({ label, onPress, testID }: FabProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    testID={testID}
    className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-accent shadow-md shadow-black/30 active:opacity-80">
    <Icon name="add" size={30} color="accent-foreground" />
  </Pressable>
);
