import { NO_VALUE, type Axis } from '@pachinko-ledger/core/rules/axes';
import type { SessionFilter } from '@pachinko-ledger/core/rules/session-filter';
import type { Timeline } from '@pachinko-ledger/core/rules/timeline';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { labelRow } from '@/components/analysis/row-label';
import FilterSheet from '@/components/ledger/filter-sheet';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';

import { useFormats } from '@/i18n/formats';

const FILTER_AXES = ['store', 'machine', 'tag', 'gameType'] as const;
const MAX_TEXT_LENGTH = 100;

interface FilterBarProps {
  /** The whole ledger, which the options come from. */
  timeline: Timeline;
  value: SessionFilter;
  onChange: (filter: SessionFilter) => void;
}

const FilterBar = ({ timeline, value, onChange }: FilterBarProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [openAxis, setOpenAxis] = useState<Axis>();
  const [names, setNames] = useState<Partial<Record<Axis, string>>>({});

  const renderChip = (axis: Axis): ReactElement => {
    const key = value.keys[axis];
    const title = t(`analysis.axis.${axis}`);
    const chosen =
      key === undefined ? undefined : labelRow(t, formats, axis, { key, name: names[axis] });
    const fullLabel = `${title}: ${chosen ?? t('ledger.filter.any')}`;

    return (
      <Chip
        key={axis}
        label={key === NO_VALUE ? fullLabel : (chosen ?? title)}
        accessibilityLabel={fullLabel}
        icon="chevron-down"
        isSelected={key !== undefined}
        onPress={() => setOpenAxis(axis)}
        className="max-w-48"
        testID={`filter-${axis}`}
      />
    );
  };

  return (
    <View className="mb-2 gap-2 border-b border-border pb-2">
      <TextField
        icon="search"
        placeholder={t('ledger.filter.placeholder')}
        value={value.text}
        onChangeText={(text) => onChange({ ...value, text })}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        className="px-4"
        testID="filter-text"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4">
        {FILTER_AXES.map(renderChip)}
      </ScrollView>
      {openAxis && (
        <FilterSheet
          timeline={timeline}
          axis={openAxis}
          value={value.keys[openAxis]}
          onClose={() => setOpenAxis(undefined)}
          onChange={(option) => {
            setOpenAxis(undefined);
            setNames({ ...names, [openAxis]: option?.label });
            onChange({ ...value, keys: { ...value.keys, [openAxis]: option?.value } });
          }}
        />
      )}
    </View>
  );
};

export default FilterBar;
