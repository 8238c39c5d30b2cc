import { builtInStateNamed } from '@pachinko-ledger/core/rules/public-memo';
import type { TemplateContent } from '@pachinko-ledger/core/schemas/api/templates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useStateName } from '@/hooks/use-state-name';

/** Everything that a memo holds, for a flush list. */
const MemoPreview = ({ content }: { content: TemplateContent }): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();

  const separator = t('machine.nameSeparator');
  const states = content.states.map((name) =>
    stateName(builtInStateNamed(name) ?? { key: '', name })
  );

  return (
    <View testID="memo-preview">
      <SectionBand title={t('machine.states.title')} />
      <Text className="px-4 py-3">{states.join(separator)}</Text>
      {content.buttons.length > 0 && <SectionBand title={t('machine.buttons.title')} />}
      {content.buttons.map(({ name, stateIndexes }, index) => (
        <ListRow key={index} title={name}>
          <Text variant="note">
            {stateIndexes.map((at) => states[at]).join(separator) || t('machine.buttons.unused')}
          </Text>
        </ListRow>
      ))}
      {content.memoFields.length > 0 && <SectionBand title={t('machine.memoFields.title')} />}
      {content.memoFields.map(({ label, type }, index) => (
        <ListRow key={index} title={label} subtitle={t(`machine.memoFields.${type}`)} />
      ))}
    </View>
  );
};

export default MemoPreview;
