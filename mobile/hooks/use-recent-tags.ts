import { sessionsOf } from '@pachinko-ledger/core/rules/timeline';
import { useState } from 'react';

import { useLedgerState } from '@/hooks/use-ledger';

const SHOWN_TAGS = 8;
const READ_SESSIONS = 300;

const recentTags = (): string[] => {
  const tags = new Set<string>();
  let read = 0;

  for (const session of sessionsOf(useLedgerState.getState().timeline)) {
    session.tags.forEach((tag) => tags.add(tag));
    if (tags.size >= SHOWN_TAGS || ++read === READ_SESSIONS) break;
  }
  return [...tags].slice(0, SHOWN_TAGS);
};

export const useRecentTags = (): string[] => useState(recentTags)[0];
