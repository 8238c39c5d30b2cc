import concurrently from 'concurrently';

import { EXPO_ENV } from './build-part';

const EXPO_PUBLIC_API_URL = `http://127.0.0.1:${process.env.PORT ?? 8080}`;

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx watch --clear-screen=false server/src/main.ts' },
    {
      name: 'app',
      command: `expo start --web --localhost --port ${Number(process.env.METRO_PORT ?? 8081)}`,
      cwd: 'mobile',
      env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL },
    },
  ],
  { killOthersOn: ['failure', 'success'] }
);

result.catch(() => (process.exitCode = 1));
