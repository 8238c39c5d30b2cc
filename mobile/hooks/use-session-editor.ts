import { balanceYen } from '@pachinko-ledger/core/rules/balance';
import { isCalendarDay } from '@pachinko-ledger/core/rules/calendar';
import {
  followersOf,
  linkedSessions,
  movesEmptyHanded,
  sessionsBefore,
} from '@pachinko-ledger/core/rules/session-links';
import {
  deleteSession,
  saveSession,
  type LinkChoice,
} from '@pachinko-ledger/core/rules/session-save';
import { newSession, sessionAfterMove } from '@pachinko-ledger/core/rules/session-start';
import type { Ledger } from '@pachinko-ledger/core/schemas/ledger';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitLedger, useLedgerState } from '@/hooks/use-ledger';

import { useFormats } from '@/i18n/formats';

import { ask } from '@/lib/ask';
import { newId } from '@/lib/ids';

interface EditorTarget {
  id: string;
  date?: string;
  previousId?: string;
}

export interface SessionEditor {
  /** The session as it was when the editor opened; undefined if there is none by that id. */
  opened: Session | undefined;
  isNew: boolean;
  /** Both resolve to false if the player cancels, and reject if nothing could be saved. */
  save: (edit: (present: Session) => Partial<Session>) => Promise<boolean>;
  remove: () => Promise<boolean>;
}

const openSession = ({ id, date, previousId }: EditorTarget): Session | undefined => {
  const { ledger } = useLedgerState.getState();
  if (id !== 'new') return ledger.sessions.get(id);

  const previous = ledger.sessions.get(previousId ?? '');
  if (previous && !previous.nextId) return sessionAfterMove(previous, newId(), Date.now());

  const session = newSession(ledger, newId(), Date.now());

  return date && isCalendarDay(date) ? { ...session, date } : session;
};

export const useSessionEditor = (target: EditorTarget): SessionEditor => {
  const { t } = useTranslation();
  const formats = useFormats();
  // The id is fixed from the start, so saving twice can only write the same session.
  const [opened] = useState(() => openSession(target));

  const askAboutLinks = (ledger: Ledger, followers: Session[]): Promise<LinkChoice | undefined> => {
    const effects = followers.map((follower) => {
      const [before, after] = [ledger.sessions.get(follower.id) ?? follower, follower].map(
        (version) => formats.signedYen(balanceYen(version))
      );

      const place = sessionsBefore(ledger.sessions, follower).length + 1;

      return `${follower.machine?.name ?? t('editor.nthMachine', { place })}: ${before} → ${after}`;
    });

    return ask({
      title: t('editor.linkTitle'),
      message: [t('editor.linkMessage'), ...effects].join('\n'),
      choices: [
        { answer: 'follow', label: t('editor.linkFollow') },
        { answer: 'unlink', label: t('editor.linkCut') },
      ],
      cancelLabel: t('common.cancel'),
    });
  };

  const save: SessionEditor['save'] = async (edit) => {
    if (!opened) return false;
    const createdAt = Math.max(opened.createdAt, Date.now());
    // A session deleted meanwhile in another tab comes back, rather than lose what was typed.
    const editedIn = (ledger: Ledger): Session => {
      const present = ledger.sessions.get(opened.id) ?? { ...opened, createdAt };

      return { ...present, ...edit(present) };
    };
    const { ledger } = useLedgerState.getState();
    const edited = editedIn(ledger);
    const followers = followersOf(ledger.sessions, edited);
    let links: LinkChoice | undefined = 'follow';

    if (followers.length > 0) {
      links = movesEmptyHanded(ledger.sessions, edited)
        ? 'unlink'
        : await askAboutLinks(ledger, followers);
    }
    if (!links) return false;

    await commitLedger((latest) => saveSession(latest, editedIn(latest), Date.now(), links));
    return true;
  };

  const remove: SessionEditor['remove'] = async () => {
    const { sessions } = useLedgerState.getState().ledger;
    const session = sessions.get(target.id);
    const others = session ? linkedSessions(sessions, session).length : 0;
    const linked = await ask<'keep' | 'delete'>({
      title: t('editor.deleteTitle'),
      message: others > 0 ? t('editor.deleteLinkedMessage', { others }) : t('editor.deleteMessage'),
      choices:
        others > 0
          ? [
              { answer: 'keep', label: t('editor.deleteAlone'), isDestructive: true },
              { answer: 'delete', label: t('editor.deleteLinked'), isDestructive: true },
            ]
          : [{ answer: 'delete', label: t('common.delete'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });
    if (!linked) return false;

    await commitLedger((ledger) => deleteSession(ledger, target.id, linked));
    return true;
  };

  return { opened, isNew: target.id === 'new', save, remove };
};
