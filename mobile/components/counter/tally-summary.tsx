import { editTally, trimTally, valuesOfTally } from '@pachinko-ledger/core/rules/tally';
import { countCell, type CellValues } from '@pachinko-ledger/core/rules/tap-replay';
import type { Tally } from '@pachinko-ledger/core/schemas/tally';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CountDialog from '@/components/counter/count-dialog';
import GamesDialog from '@/components/counter/games-dialog';
import TallyState, { type TallyEntry } from '@/components/counter/tally-state';
import { Text } from '@/components/ui/text';

interface TallySummaryProps {
  tally: Tally;
  /** Makes the counts and games editable. Returning false keeps what was typed on screen. */
  onChange?: (tally: Tally) => unknown;
}

/** A session's games, counts and rates, state by state. */
const TallySummary = ({ tally, onChange }: TallySummaryProps): ReactElement => {
  const [entry, setEntry] = useState<TallyEntry>();
  const { t } = useTranslation();

  const listed = onChange ? tally : trimTally(tally);

  const handleClose = (): void => setEntry(undefined);
  const handleSave = (changed: CellValues): void => {
    if (onChange?.(editTally(tally, changed)) !== false) handleClose();
  };

  const renderDialog = ({ state, button }: TallyEntry): ReactElement => {
    if (!button) {
      const value = { games: state.games, startReading: state.startReading ?? 0 };

      return <GamesDialog state={state} value={value} onSave={handleSave} onClose={handleClose} />;
    }
    const cell = countCell(state.key, button.key);

    return (
      <CountDialog
        title={button.name}
        value={valuesOfTally(tally).get(cell) ?? 0}
        onSave={(count) => handleSave(new Map([[cell, count]]))}
        onClose={handleClose}
      />
    );
  };

  if (!listed) return <Text variant="note">{t('counter.noCounts')}</Text>;

  return (
    <View className="gap-3" testID="tally-summary">
      {listed.states.map((state) => (
        <TallyState key={state.key} tally={listed} state={state} onEdit={onChange && setEntry} />
      ))}
      {entry && renderDialog(entry)}
    </View>
  );
};

export default TallySummary;
