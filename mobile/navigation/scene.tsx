import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

// On the web the stack removes a covered screen from layout: its lists lose their place, and going
// back lays it all out again. So every screen stays in layout, and the browser skips covered ones.
const isWeb = Platform.OS === 'web';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: isWeb ? 'transparentModal' : 'card',
};

const Scene = ({ children }: { children: ReactElement }): ReactElement => (
  <View className="scene flex-1 bg-background">{children}</View>
);

export const sceneLayout = isWeb ? Scene : undefined;
