import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayContext, useOverlayTurn } from '@/components/ui/overlay-context';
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
  const { id, isDue, onShow } = useOverlayTurn();
  const screenLeave = useRef<() => void>(undefined);

  const context = useMemo(() => ({ id, screenLeave }), [id]);

  // Android's back button does what a screen's own button does, which may be to ask first.
  const handleBack = (): void => (screenLeave.current ?? onClose)();
  // A tap beside a form is how a keyboard is put away, and must not throw away what was typed.
  const handleBackdrop = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isDue}
      onShow={onShow}
      onRequestClose={handleBack}>
      <KeyboardAvoidingView behavior="padding" enabled={place !== 'full'} style={{ flex: 1 }}>
        <View
          // Events bubble out of a modal, and the form beneath would take the field for its own.
          onFocus={(event) => event.stopPropagation()}
          className="flex-1 items-center">
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={handleBackdrop}
            className="absolute inset-0 bg-black/50"
          />
          <View pointerEvents="box-none" className="w-full max-w-phone flex-1">
            <View
              pointerEvents="box-none"
              className={cn('flex-1', PLACES[place])}
              style={{ marginTop: place === 'full' ? 0 : insets.top }}>
              <OverlayContext value={context}>{children}</OverlayContext>
            </View>
            {/* Outside the inset, so that it lies exactly over the app's own copy. */}
            <ToastHost />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};
