import { useNavigation } from '@react-navigation/native';
import { use, useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from '@/components/ui/header';
import { OverlayContext } from '@/components/ui/overlay-context';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays above the keyboard: the place for a form's Save. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, header and room for the keyboard. */
export const Screen = ({ children, footer, onLeave, ...header }: ScreenProps): ReactElement => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  useImperativeHandle(use(OverlayContext).screenLeave, () => onLeave, [onLeave]);

  // On a tab, the tab bar already covers the home bar.
  const padding = { paddingTop: insets.top, paddingBottom: header.leave ? insets.bottom : 0 };

  return (
    <View className="flex-1 bg-background" style={padding}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header {...header} onLeave={onLeave ?? navigation.goBack} />
        <View className="flex-1">{children}</View>
        {footer && <View className="gap-2 border-t border-border px-4 py-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};
