import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

/** Runs Node with only these settings, so that none of the caller's can aim it elsewhere. */
export const spawnNode = (args: string[], settings: Record<string, string>) => {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));

  return {
    ended,
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended),
    /** The address that it prints once it is ready. */
    readUrl: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const url = / is at (http:\S+)/.exec(output)?.[1];
          if (url) resolve(url);
        });
        void ended.then(() => reject(new Error(output)));
      }),
  };
};

/** The `pachinko-ledger` command, from source. */
export const spawnCommand = (words: string[], settings: Record<string, string>) =>
  spawnNode(['--import', 'tsx', MAIN, ...words], settings);
