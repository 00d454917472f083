import { concurrently } from 'concurrently';

import { requirePythonPath } from './python';

requirePythonPath();

const isLoopback = !process.env.HOST || process.env.HOST === '127.0.0.1';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 8000}`;
const appPort = process.env.APP_PORT ?? '8081';

console.log(`App: http://localhost:${appPort}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run -s dev:server' },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${appPort} ${isLoopback ? '--localhost' : '--lan'}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
// The process that failed has printed the cause.
result.catch(() => process.exit(1));
