import { spawn } from 'node:child_process';

import { requirePythonPath, SERVER_DIRECTORY } from './python';

const pythonProcess = spawn(requirePythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.on('SIGINT', () => pythonProcess.kill('SIGINT'));
process.on('SIGTERM', () => pythonProcess.kill('SIGTERM'));
pythonProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
