import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_OUTPUT_LINE_COUNT = 1000;
const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 30_000;

export type Environment = Record<string, string>;

export type ProcessOptions = {
  name: string;
  executable: string;
  args?: string[];
  workingDirectory?: string;
  /** Added to the environment of this process. */
  environment?: Environment;
  user?: { uid: number; gid: number };
  stopSignal?: NodeJS.Signals;
  onOutputLine?: (line: string) => void;
};

export type ManagedProcess = {
  name: string;
  pid: number | undefined;
  /** Resolves to the exit code, or to null if a signal ended the process. */
  exited: Promise<number | null>;
  /** The last MAX_OUTPUT_LINE_COUNT lines of stdout and stderr. */
  getOutput(): string;
  /** Rejects with the output if the process exits or START_TIMEOUT_MS passes first. */
  waitUntilReady(isReady: () => Promise<boolean> | boolean): Promise<void>;
  /** Sends SIGKILL if the process has not exited after STOP_TIMEOUT_MS. */
  stop(signal?: NodeJS.Signals): Promise<void>;
};

/** The child stays in this process group, so Ctrl-C reaches it even if this process hangs. */
export function startProcess(options: ProcessOptions): ManagedProcess {
  const { name, stopSignal = 'SIGTERM' } = options;
  const child = spawn(options.executable, options.args ?? [], {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    ...options.user,
  });
  const outputLines: string[] = [];
  const getOutput = (): string => outputLines.join('\n');

  function recordLine(line: string): void {
    if (outputLines.push(line) > MAX_OUTPUT_LINE_COUNT) outputLines.shift();
    options.onOutputLine?.(line);
  }
  createInterface(child.stdout).on('line', recordLine);
  createInterface(child.stderr).on('line', recordLine);
  child.on('error', (error) => recordLine(error.message));

  let hasExited = false;
  const signalChild = (): boolean => child.kill(stopSignal);
  process.on('exit', signalChild);
  const exited = new Promise<number | null>((resolve) => {
    child.on('close', (exitCode) => {
      hasExited = true;
      process.off('exit', signalChild);
      resolve(exitCode);
    });
  });

  async function stop(signal = stopSignal): Promise<void> {
    child.kill(signal);
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(timer);
  }

  return {
    name,
    pid: child.pid,
    exited,
    getOutput,
    stop,
    async waitUntilReady(isReady) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isReady())) {
        if (hasExited || Date.now() > deadline) {
          await stop();
          throw new Error(`${name} did not start:\n${getOutput()}`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
  };
}

/** Resolves to the output, or rejects with it as the message if the exit code is not 0. */
export async function runProcess(options: ProcessOptions): Promise<string> {
  const { exited, getOutput } = startProcess(options);
  const exitCode = await exited;
  if (exitCode !== 0) {
    throw new Error(
      getOutput() || `${options.name} exited with code ${exitCode}`,
    );
  }
  return getOutput();
}
