import path from 'node:path';

/** Runs `command` on the path arguments, and reports a failure as one line and exit code 1. */
export function runCommand(command: (paths: string[]) => Promise<void>): void {
  // npm changes to the project root; INIT_CWD is the directory in which the user ran it.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const paths = process.argv.slice(2).map((argument) => path.resolve(workingDirectory, argument));
  command(paths).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
