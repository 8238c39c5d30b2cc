import { zodResolver } from '@hookform/resolvers/zod';
import { gamesCell, startCell, type CellValues } from '@pachinko-ledger/core/rules/tap-replay';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EntryDialog from '@/components/counter/entry-dialog';
import { FormTextField } from '@/components/ui/form-text-field';

import { useStateName } from '@/hooks/use-state-name';

import { gamesSchema, type Games } from '@/forms/count-schema';

interface GamesDialogProps {
  state: { key: string; name: string };
  value: Games;
  onSave: (changed: CellValues) => void;
  onClose: () => void;
}

const GamesDialog = ({ state, value, onSave, onClose }: GamesDialogProps): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName()(state);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(gamesSchema(t)),
    defaultValues: {
      reading: value.games ? String(value.startReading + value.games) : '',
      startReading: value.startReading ? String(value.startReading) : '',
    },
  });

  const handleSave = handleSubmit(({ games, startReading }) =>
    onSave(new Map().set(startCell(state.key), startReading).set(gamesCell(state.key), games))
  );

  const field = {
    control,
    unit: t('counter.games.unit'),
    isFigure: true,
    selectTextOnFocus: true,
    onSubmitEditing: () => handleSave(),
  };

  return (
    <EntryDialog
      title={`${t('counter.games.label')} · ${stateName}`}
      onSave={handleSave}
      onClose={onClose}>
      <FormTextField
        {...field}
        name="reading"
        label={t('counter.games.reading')}
        hint={t('counter.games.readingHint')}
        autoFocus
        testID="games-reading"
      />
      <FormTextField
        {...field}
        name="startReading"
        label={t('counter.games.startReading')}
        hint={t('counter.games.startHint')}
        testID="games-start"
      />
    </EntryDialog>
  );
};

export default GamesDialog;
