import { FILE_LIMITS, FileRefusal } from '@pachinko-ledger/core/rules/file-refusal';
import type { Task } from '@pachinko-ledger/core/rules/task';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runInSlices } from '@/lib/run-in-slices';

export type FileStep = 'reading' | 'checking' | 'saving' | 'writing';

export interface FileProgress {
  step: FileStep;
  /** From 0 to 1. */
  done: number;
}

export type RunStep = <Result>(step: FileStep, task: Task<Result>) => Promise<Result>;

export interface FileWork {
  progress?: FileProgress;
  failure?: string;
  /** Work that is still running gives way to `work`, and stops when the screen is left. */
  start: (
    fallback: 'unreadable' | 'unwritable' | 'unsaved',
    work: (run: RunStep) => Promise<void>
  ) => Promise<void>;
}

const MEGABYTE = 1024 * 1024;

/** The progress and failure of one screen's work on a file. */
export const useFileWork = (kind: 'csv' | 'backup'): FileWork => {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<FileProgress>();
  const [failure, setFailure] = useState<string>();
  const latest = useRef<object>(undefined);

  useEffect(
    () => () => {
      latest.current = undefined;
    },
    []
  );

  const start: FileWork['start'] = async (fallback, work) => {
    const turn = (latest.current = {});

    const stopIfStale = (): void => {
      if (latest.current !== turn) throw new Error('The work was given up');
    };

    const run: RunStep = async (step, task) => {
      const result = await runInSlices(task, (done) => {
        stopIfStale();
        setProgress({ step, done });
      });

      stopIfStale();
      return result;
    };

    setFailure(undefined);
    try {
      await work(run);
    } catch (error) {
      if (latest.current !== turn) return;
      const megabytes = FILE_LIMITS[`${kind}Bytes`] / MEGABYTE;
      const message =
        error instanceof FileRefusal
          ? t(`file.refusal.${error.fault}`, { megabytes, place: error.place })
          : t(`file.failure.${fallback}`);

      setFailure(message);
    }
    if (latest.current === turn) setProgress(undefined);
  };

  return { progress, failure, start };
};
