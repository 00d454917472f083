import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { requirePythonPath, SERVER_DIRECTORY } from '../../scripts/python';

const STARTUP_TIMEOUT_MS = 90_000;

/** Returns the standard output of the module. */
export function runPythonModule(moduleArguments: string[], environment = {}): string {
  return execFileSync(requirePythonPath(), ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
  }).trim();
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a module that serves HTTP on PORT, and resolves once it answers. */
export async function startPythonServer(moduleArguments: string[], environment = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(requirePythonPath(), ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  await expect(() => fetch(url)).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [100] });
  return {
    url,
    async stop() {
      serverProcess.kill('SIGINT');
      await exit;
    },
  };
}
