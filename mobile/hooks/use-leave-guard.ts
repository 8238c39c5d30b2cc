import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { i18n } from '@/i18n/i18n';

import { ask } from '@/lib/ask';

export const confirmDiscard = async (): Promise<boolean> =>
  (await ask({
    title: i18n.t('common.unsaved.title'),
    choices: [{ answer: 'discard', label: i18n.t('common.unsaved.discard'), isDestructive: true }],
    cancelLabel: i18n.t('common.unsaved.keep'),
  })) === 'discard';

/** Asks before unsaved input is left behind. Call the result once saved, to leave freely. */
export const useLeaveGuard = (isDirty: boolean): (() => void) => {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
};
