import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { CutTask, ProbeTask, ProcessingResult } from './types.js';

const MAX_THREAD_COUNT = 2;
const THREAD_IDLE_TIMEOUT_MS = 5 * 60_000;
const THREAD_HEAP_LIMIT_MB = 512;
const TASK_TIMEOUT_MS = 5 * 60_000;

export interface MediaProcessor {
  probeFile(task: ProbeTask): Promise<ProcessingResult>;
  cutClip(task: CutTask): Promise<ProcessingResult>;
  close(): Promise<void>;
}

/** Parses media on worker threads, so a large or malformed file cannot stall a request. */
export function createMediaProcessor(): MediaProcessor {
  const extension = extname(import.meta.url);
  const pool = new Piscina<ProbeTask | CutTask, ProcessingResult>({
    filename: new URL(`./worker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? getTypeScriptLoaderArguments() : [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_LIMIT_MB },
  });

  async function runTask(name: string, task: ProbeTask | CutTask): Promise<ProcessingResult> {
    const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
    try {
      return await pool.run(task, { name, signal });
    } catch (error) {
      // A file that exhausts the time or heap limit would do so on every retry.
      if (signal.aborted || isOutOfMemoryError(error)) return { failureCode: 'damaged_file' };
      throw error;
    }
  }

  return {
    probeFile: (task) => runTask('probeFile', task),
    cutClip: (task) => runTask('cutClip', task),
    close: () => pool.destroy(),
  };
}

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** For running from source: on Node 20, tsx registers itself on the main thread only. */
function getTypeScriptLoaderArguments(): string[] {
  return ['--import', new URL('../../../../register-tsx.js', import.meta.url).href];
}
