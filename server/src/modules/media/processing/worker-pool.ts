import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { CutTask, ProbeTask, ProcessingResult } from './types.js';

const TASK_TIMEOUT_MS = 5 * 60_000;

const extension = extname(import.meta.url);
// On Node 20, tsx registers itself on the main thread only.
const typeScriptLoaderUrl = new URL('../../../../register-tsx.js', import.meta.url).href;

// Parsing runs on worker threads, so a large or malformed file cannot stall a request. Threads
// start on demand, and idle ones do not keep the process alive.
const pool = new Piscina<ProbeTask | CutTask, ProcessingResult>({
  filename: new URL(`./worker${extension}`, import.meta.url).href,
  execArgv: extension === '.ts' ? ['--import', typeScriptLoaderUrl] : [],
  minThreads: 0,
  idleTimeout: 10 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

// An idle thread that crashes emits 'error', which would end the process without a listener. The
// pool replaces the thread, and no task is affected.
pool.on('error', () => undefined);

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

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

export function probeFileInWorker(task: ProbeTask): Promise<ProcessingResult> {
  return runTask('probeFile', task);
}

export function cutClipInWorker(task: CutTask): Promise<ProcessingResult> {
  return runTask('cutClip', task);
}
