import { buttonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import CounterKey from '@/components/counter/counter-key';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';

import { KEY_GAP, layOutKeys } from '@/lib/key-grid';

const FILLING = { flex: 1 };
// Spare height goes above the keys, which stay by the thumb.
const ROWS = { flexGrow: 1, justifyContent: 'flex-end', gap: KEY_GAP } as const;

interface KeyGridProps {
  setup: MachineSetup;
  stateKey: string;
  onEditButtons: () => void;
}

const KeyGrid = ({ setup, stateKey, onEditButtons }: KeyGridProps): ReactElement => {
  const [room, setRoom] = useState<LayoutRectangle>();
  const { t } = useTranslation();

  const { rows, keyHeight, isScrolling } = layOutKeys(
    buttonsOf(setup, stateKey),
    room?.height ?? 0
  );

  if (rows.length === 0) {
    return (
      <EmptyState message={t('counter.noButtons')}>
        <Button variant="outline" label={t('counter.editButtons')} onPress={onEditButtons} />
      </EmptyState>
    );
  }

  // Scrolling would cancel a tap that drifts, so it is on only where the keys cannot fit.
  return (
    <GestureHandlerRootView style={FILLING}>
      <ScrollView
        // On the web a gesture reads its touch action only once.
        key={String(isScrolling)}
        scrollEnabled={isScrolling}
        // The web reports no height for a screen that is out of sight.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}
        style={FILLING}
        contentContainerStyle={ROWS}
        testID="key-grid">
        {room &&
          rows.map((row) => (
            <View key={row[0]?.key} className="flex-row" style={{ gap: KEY_GAP }}>
              {row.map((button) => (
                <CounterKey
                  key={button.key}
                  stateKey={stateKey}
                  button={button}
                  width={(room.width + KEY_GAP) / row.length - KEY_GAP}
                  height={keyHeight}
                  canScroll={isScrolling}
                />
              ))}
            </View>
          ))}
      </ScrollView>
    </GestureHandlerRootView>
  );
};

export default KeyGrid;
