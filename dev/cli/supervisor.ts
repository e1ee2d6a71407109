import { type ProcessOptions, startProcess } from '~dev/stack/managedProcess';
import { isPortListening } from '~dev/stack/ports';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export type Service = ProcessOptions & { isReady?: () => Promise<boolean> };

export async function assertPortFree(port: number): Promise<void> {
  if (await isPortListening(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the program that listens on it.`,
    );
  }
}

/** Runs `services` until a stop signal arrives or one of them exits, then stops all of them. */
export async function superviseServices(
  services: Service[],
  readyMessage: string,
): Promise<void> {
  // npm forwards Ctrl-C, so each listener stays registered for the second signal.
  const stopRequested = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
  // gevent prints a traceback for each worker that Ctrl-C interrupts.
  let isOutputMuted = false;
  const children = services.map(
    ({ isReady = async () => true, ...options }) => {
      const child = startProcess({
        ...options,
        onOutputLine(line) {
          if (!isOutputMuted) console.log(`[${options.name}] ${line}`);
        },
      });
      return { ...child, ready: child.waitUntilReady(isReady) };
    },
  );

  async function runUntilExit(): Promise<never> {
    await Promise.all(children.map(({ ready }) => ready));
    console.log(`\n${readyMessage}\n`);
    return Promise.race(
      children.map(async ({ name, exited }) => {
        throw new Error(`${name} exited with code ${await exited}.`);
      }),
    );
  }

  try {
    await Promise.race([stopRequested, runUntilExit()]);
  } finally {
    isOutputMuted = true;
    await Promise.all(children.map((child) => child.stop()));
  }
}
