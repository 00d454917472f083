import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

// Expo reads .env by itself; this gives the server and the tests the same settings.
const ENVIRONMENT_FILE_PATH = path.resolve(__dirname, '../.env');
if (existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);

/** Returns the interpreter of server/.venv, or exits with the command that creates it. */
export function requirePythonPath(): string {
  const [directory, extension] = process.platform === 'win32' ? ['Scripts', '.exe'] : ['bin', ''];
  const getExecutablePath = (name: string) =>
    path.join(SERVER_DIRECTORY, '.venv', directory, name + extension);
  // uvicorn exists only if the package installation has finished too.
  if (!existsSync(getExecutablePath('uvicorn'))) {
    console.error(
      'server/.venv is missing or has no packages. Run: python3 -m venv server/.venv && ' +
        'server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
    process.exit(1);
  }
  return getExecutablePath('python');
}
