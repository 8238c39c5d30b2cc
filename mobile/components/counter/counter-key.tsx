import { observedRate } from '@pachinko-ledger/core/rules/count-rate';
import { countCell } from '@pachinko-ledger/core/rules/tap-replay';
import type { CounterButton } from '@pachinko-ledger/core/schemas/machine';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import KeyFace from '@/components/counter/key-face';

import { useCellValue, useGamesForRates } from '@/hooks/use-counts';
import { useKeyGesture } from '@/hooks/use-key-gesture';

import { usePalette } from '@/lib/use-palette';

const ACTIONS = [{ name: 'activate' }, { name: 'increment' }, { name: 'decrement' }];
const ARROWS: Record<string, 1 | -1> = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1 };

interface KeyProps {
  stateKey: string;
  button: CounterButton;
  width: number;
  height: number;
}

/** The only part of a key that a tap draws again. */
const KeyValue = ({
  stateKey,
  button,
  onStep,
  ...size
}: KeyProps & { onStep: (amount: 1 | -1) => void }): ReactElement => {
  const { t } = useTranslation();
  const count = useCellValue(countCell(stateKey, button.key));
  const rate = observedRate(useGamesForRates(stateKey), count);

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    onStep(nativeEvent.actionName === 'decrement' ? -1 : 1);
  const handleKeyDown = (event: { key: string; preventDefault: () => void }): void => {
    const amount = ARROWS[event.key];

    if (!amount) return;
    event.preventDefault();
    onStep(amount);
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={button.name}
      aria-valuetext={rate ? `${count}, ${rate}` : String(count)}
      accessibilityHint={t('counter.buttonHint')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      {...(Platform.OS === 'web' && {
        tabIndex: 0,
        'aria-valuenow': count,
        onKeyDown: handleKeyDown,
      })}
      testID="counter-button"
      style={StyleSheet.absoluteFill}>
      <KeyFace name={button.name} count={count} rate={rate} {...size} />
    </View>
  );
};

const CounterKey = ({ canScroll, ...key }: KeyProps & { canScroll: boolean }): ReactElement => {
  const palette = usePalette();
  const { gesture, pressed, held, flash, step } = useKeyGesture(
    countCell(key.stateKey, key.button.key)
  );

  const sinking = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.03 * pressed.value }] }));
  const glowing = useAnimatedStyle(() => ({
    opacity: Math.abs(flash.value) * 0.45,
    backgroundColor: flash.value < 0 ? '#000000' : '#FFFFFF',
  }));
  const holding = useAnimatedStyle(() => ({ transform: [{ scaleX: held.value }] }));

  // The detector's own view never shrinks, so a finger near its edge stays on it.
  return (
    <GestureDetector gesture={gesture} touchAction={canScroll ? 'pan-y' : 'none'}>
      <View collapsable={false} style={{ flex: 1, height: key.height }}>
        <Animated.View
          style={[
            styles.key,
            { backgroundColor: palette[`counter-${key.button.color}`] },
            sinking,
          ]}>
          <Animated.View style={[StyleSheet.absoluteFill, glowing]} />
          <View style={[styles.lip, styles.shade]} />
          <Animated.View style={[styles.lip, { backgroundColor: palette.foreground }, holding]} />
          <KeyValue {...key} onStep={step} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

// Reanimated's views take no class names on the web.
const styles = StyleSheet.create({
  key: { flex: 1, borderRadius: 16, overflow: 'hidden' },
  lip: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 5 },
  shade: { backgroundColor: '#0000002B' },
});

export default memo(CounterKey);
