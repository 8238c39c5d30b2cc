import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';
import { usePalette } from '@/lib/use-palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

const IconBox = ({ name, size = 20, color = 'foreground' }: IconProps): ReactElement => (
  <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
    <Ionicons name={name} size={size} color={usePalette()[color]} />
  </View>
);

/** Decorative. The box keeps the layout still while the icon font loads. */
export const Icon = memo(IconBox);
