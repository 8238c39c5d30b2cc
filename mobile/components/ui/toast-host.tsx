import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';

import { hideToast, useToast } from '@/lib/toast';
import { cn } from '@/lib/utils';

const SHOWN_MS = { plain: 2500, error: 6000 };

/** Never takes a touch, so that a toast cannot swallow a tap on what lies beneath. */
export const ToastHost = (): ReactElement | null => {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);

    AccessibilityInfo.announceForAccessibility(toast.message);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  // An error stays clear of the keyboard; the rest stay clear of the totals and of a form's footer.
  const place = isError ? { top: insets.top + 56 } : { bottom: insets.bottom + 124 };

  return (
    <View pointerEvents="none" className="absolute inset-x-4 items-center" style={place}>
      <View className={cn('rounded-lg px-4 py-2.5', isError ? 'bg-destructive' : 'bg-foreground')}>
        <Text
          role="alert"
          testID="toast"
          className={cn(
            'text-sm font-medium',
            isError ? 'text-destructive-foreground' : 'text-background'
          )}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
};
