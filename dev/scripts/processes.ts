import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) await once(child, 'exit');
}

export async function waitForSuccess(child: ChildProcess, description: string): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw new Error(`${description} ended with ${child.signalCode ?? `code ${child.exitCode}`}`);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM');
  await waitForExit(child);
}

/** Polls `url` until `child` responds with a 2xx status. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!hasExited(child) && !timeout.aborted) {
    const response = await fetch(url, { signal: timeout }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  const cause = timeout.aborted ? `${STARTUP_TIMEOUT_MS} ms passed` : 'its process exited';
  throw new Error(`${url} did not respond before ${cause}`);
}
