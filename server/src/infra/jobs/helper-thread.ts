import { outputOf, type WorkResult } from './work-result';

export interface HelperThread {
  /** Runs one of the functions that the thread's file exports, each of which answers through `resultOf`. */
  call<Output>(name: string, input?: unknown): Promise<Output>;
  /** Lets a call in progress end first. */
  close(): Promise<void>;
}

/** One thread that keeps its state from call to call, and takes them in order. */
export async function openHelperThread(filename: string, workerData?: string): Promise<HelperThread> {
  const { Piscina } = await import('piscina');
  const thread = new Piscina({
    filename,
    workerData,
    execArgv: [],
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  let lastCall: Promise<unknown> = Promise.resolve();
  return {
    async call<Output>(name: string, input: unknown) {
      return outputOf((await (lastCall = thread.run(input, { name }))) as WorkResult<Output>);
    },
    close: () => Promise.allSettled([lastCall]).then(() => thread.destroy()),
  };
}
