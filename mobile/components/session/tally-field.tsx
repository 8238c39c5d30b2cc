import { totalGames } from '@pachinko-ledger/core/rules/count-rate';
import { valuesOfTally } from '@pachinko-ledger/core/rules/tally';
import type { Tally } from '@pachinko-ledger/core/schemas/tally';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import TallySummary from '@/components/counter/tally-summary';

import type { SessionControl } from '@/forms/session-schema';

const gamesOf = (tally: Tally): number => totalGames(valuesOfTally(tally));

/** The session's counts. Changing a state's games changes the session's total with it. */
const TallyField = ({ control }: { control: SessionControl }): ReactElement | null => {
  const { value: tally, onChange } = useController({ control, name: 'tally' }).field;
  const games = useController({ control, name: 'games' }).field;

  if (!tally) return null;

  const handleChange = (edited: Tally): void => {
    if (gamesOf(edited) !== gamesOf(tally)) games.onChange(String(gamesOf(edited)));
    onChange(edited);
  };

  return <TallySummary tally={tally} onChange={handleChange} />;
};

export default TallyField;
