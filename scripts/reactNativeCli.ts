import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export const CLI_PATH = 'node_modules/react-native/cli.js';

/** Resolves to the standard output. Rejects, with the standard error, on a non-zero exit. */
export async function runProgram(programPath: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, args, { maxBuffer: Infinity });
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runProgram(process.execPath, [CLI_PATH, ...args]);
}

/** Runs `task` and reports its failure through the exit code. */
export function runScript(task: () => Promise<void>): void {
  task().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
