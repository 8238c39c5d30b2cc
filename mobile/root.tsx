import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import RootNavigator from '@/navigation/root-navigator';
import WelcomeFlow from '@/navigation/welcome-flow';

import { QuestionHost } from '@/components/ui/question-host';
import { ErrorState } from '@/components/ui/states';
import { ToastHost } from '@/components/ui/toast-host';

import { useAppearance } from '@/hooks/use-appearance';
import { useDamageReport } from '@/hooks/use-damage-report';
import { openLedger, useLedgerState } from '@/hooks/use-ledger';
import { usePreferences } from '@/hooks/use-preferences';

import { PALETTES } from '@/lib/theme';
import { usePalette } from '@/lib/use-palette';

// Without metrics the provider draws nothing until it has measured, which costs the web a frame.
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const Root = ({ onShown }: { onShown?: () => void }): ReactElement => {
  useAppearance();
  useDamageReport();
  const { t } = useTranslation();
  const palette = usePalette();
  const status = useLedgerState((state) => state.status);
  const { welcome } = usePreferences();

  const isShown = status !== 'loading';

  useEffect(() => {
    if (!isShown) return;
    hideSplash();
    onShown?.();
  }, [isShown, onShown]);

  const renderApp = (): ReactElement | null => {
    if (status === 'loading') return null;
    if (status === 'failed' || status === 'newer') {
      return <ErrorState message={t(`common.storage.${status}`)} onRetry={openLedger} />;
    }
    return welcome === 'done' ? <RootNavigator /> : <WelcomeFlow step={welcome} />;
  };

  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <StatusBar style={palette === PALETTES.dark ? 'light' : 'dark'} />
      <View className="w-full flex-1 self-center bg-background web:max-w-phone">
        {renderApp()}
        <ToastHost />
        <QuestionHost />
      </View>
    </SafeAreaProvider>
  );
};

export default Root;
