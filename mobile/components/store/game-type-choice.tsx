import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/choice';
import type { FieldProps } from '@/components/ui/field';

const GAME_TYPES: GameType[] = ['slot', 'pachinko'];

interface GameTypeChoiceProps extends FieldProps {
  value: GameType;
  onChange: (gameType: GameType) => void;
  testID?: string;
}

const GameTypeChoice = (props: GameTypeChoiceProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Choice
      options={GAME_TYPES.map((value) => ({ value, label: t(`common.gameType.${value}`) }))}
      {...props}
    />
  );
};

export default GameTypeChoice;
