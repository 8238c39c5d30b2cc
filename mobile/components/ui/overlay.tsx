import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/toast-host';

import { cn } from '@/lib/utils';

const PLACES = { centre: 'justify-center p-4', bottom: 'justify-end pt-10', full: '' };

interface OverlayProps {
  place: keyof typeof PLACES;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app while it is mounted. `full` takes a `Screen`, as a picker's search does. */
export const Overlay = ({ place, onClose, children }: OverlayProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" enabled={place !== 'full'} style={{ flex: 1 }}>
        <View
          className="flex-1 items-center"
          style={{ paddingTop: place === 'full' ? 0 : insets.top }}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            className="absolute inset-0 bg-black/50"
          />
          <View pointerEvents="box-none" className={cn('w-full max-w-phone flex-1', PLACES[place])}>
            {children}
            <ToastHost />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};
