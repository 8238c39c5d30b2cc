import { describeApiFailure } from '@/i18n/api-failure';
import { i18n } from '@/i18n/i18n';

import { ask } from '@/lib/ask';
import { showToast } from '@/lib/toast';

/** For a call with no form to show its failure in. Resolves to whether it succeeded. */
export const callOrReport = async (call: () => Promise<unknown>): Promise<boolean> => {
  try {
    await call();
    return true;
  } catch (error) {
    showToast(describeApiFailure(i18n.t, error), 'error');
    return false;
  }
};

/** Asks before a call that cannot be undone. Resolves to whether it was made and succeeded. */
export const confirmThenCall = async (
  { title, message, label }: { title: string; message: string; label: string },
  call: () => Promise<unknown>
): Promise<boolean> => {
  const answer = await ask({
    title,
    message,
    choices: [{ answer: 'confirm', label, isDestructive: true }],
    cancelLabel: i18n.t('common.cancel'),
  });

  return answer === 'confirm' && callOrReport(call);
};
