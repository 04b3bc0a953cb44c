import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Connection,
  type LocalUpload,
  planUploadSteps,
  type UploadActivity,
  type UploadStep,
} from '@/domain/video/local-upload';
import { ApiError, isTransientError } from '@/services/api/api-error';
import { getRetryDelayMs } from '@/services/backoff';
import type { RecordsById, RecordStore } from '@/services/storage/record-store';
import type { UploadSteps } from '@/services/video/upload-steps';
import type { NetworkType } from '@/types/media-adapters';

const POLL_INTERVAL_MS = 500;
const BACKOFF = { firstDelayMs: 1_000, maxDelayMs: 30_000 };

export interface UploadRunner {
  connection: StoreApi<Connection>;
  activities: StoreApi<RecordsById<UploadActivity>>;
  /** Returns the function that aborts every step and stops the runner. */
  startRunner(): () => void;
}

interface RunningStep {
  step: UploadStep;
  controller: AbortController;
  /** Consecutive failures. Any progress resets it. */
  retryCount: number;
  timer?: ReturnType<typeof setTimeout>;
}

/** Keeps the running steps equal to `planUploadSteps`, as the records and the connection change. */
export function createUploadRunner(
  uploads: RecordStore<LocalUpload>,
  steps: UploadSteps,
  networkType: NetworkType,
): UploadRunner {
  const connection = createStore<Connection>(() => ({ isOnline: false, isCellular: false }));
  const activities = createStore<RecordsById<UploadActivity>>(() => ({}));
  const runningSteps = new Map<string, RunningStep>();

  async function runStep(id: string, runningStep: RunningStep): Promise<void> {
    const { step } = runningStep;
    const { signal } = runningStep.controller;

    function updateUpload(changes: Partial<LocalUpload>): void {
      const currentUpload = uploads.get(id);
      // When the phone's storage is full, the upload continues from the record in memory.
      if (currentUpload && !signal.aborted)
        uploads.put({ ...currentUpload, ...changes }).catch(() => undefined);
    }
    function reportRate(bytesPerSecond: number): void {
      runningStep.retryCount = 0;
      if (!signal.aborted) activities.setState({ [id]: { step, bytesPerSecond } });
    }
    function repeatStep(delayMs: number): void {
      if (!signal.aborted)
        runningStep.timer = setTimeout(() => void runStep(id, runningStep), delayMs);
    }

    const upload = uploads.get(id);
    if (!upload) return;
    try {
      await steps[step](upload, { signal, updateUpload, reportRate });
      runningStep.retryCount = 0;
      repeatStep(POLL_INTERVAL_MS);
    } catch (error) {
      if (signal.aborted) return;
      const code = error instanceof ApiError ? error.code : 'local_file_unreadable';
      if (!isTransientError(error) && step !== 'delete')
        return updateUpload({ status: 'failed', failureCode: code });
      activities.setState({ [id]: { step, retryCode: code } });
      repeatStep(getRetryDelayMs(BACKOFF, runningStep.retryCount));
      runningStep.retryCount += 1;
    }
  }

  function abortStep({ controller, timer }: RunningStep, id: string): void {
    controller.abort();
    clearTimeout(timer);
    runningSteps.delete(id);
    activities.setState({ [id]: undefined });
  }

  function applyPlan(): void {
    const plan = planUploadSteps(uploads.list(), connection.getState());
    runningSteps.forEach((runningStep, id) => {
      if (plan.get(id) !== runningStep.step) abortStep(runningStep, id);
    });
    plan.forEach((step, id) => {
      if (runningSteps.has(id)) return;
      const runningStep = { step, controller: new AbortController(), retryCount: 0 };
      runningSteps.set(id, runningStep);
      activities.setState({ [id]: { step } });
      void runStep(id, runningStep);
    });
  }

  /** A request that was open while the app was suspended would hang until its timeout. */
  function restartSteps(isFocused: boolean): void {
    if (!isFocused) return;
    runningSteps.forEach(abortStep);
    applyPlan();
  }

  function startRunner(): () => void {
    const unsubscribers = [
      networkType.subscribe((isCellular) => connection.setState({ isCellular })),
      onlineManager.subscribe((isOnline) => connection.setState({ isOnline })),
      focusManager.subscribe(restartSteps),
      connection.subscribe(applyPlan),
      uploads.state.subscribe(applyPlan),
    ];
    connection.setState({ isOnline: onlineManager.isOnline() });
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      runningSteps.forEach(abortStep);
    };
  }

  return { connection, activities, startRunner };
}
