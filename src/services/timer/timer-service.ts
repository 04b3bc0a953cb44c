import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { CalendarEvent, Plan } from '@/contracts/api.gen';
import {
  listBlockEnds,
  type PracticeTimer,
  practiceTimerSchema,
  startTimer,
} from '@/domain/timer/practice-timer';
import { applyTimerAction, type TimerAction } from '@/domain/timer/timer-actions';
import { createBlockEndNotification } from '@/domain/timer/timer-labels';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';
import type { LocalNotifications } from '@/types/local-notifications';

/** One practice runs at a time, so there is one record. */
export const TIMER_RECORD_ID = 'current';
/** A suspended app runs its timeouts late, when a haptic would no longer mark the block's end. */
const MAX_HAPTIC_DELAY_MS = 2_000;

const timerRecordSchema = z.object({
  id: z.string(),
  timer: practiceTimerSchema,
  areNotificationsRefused: z.boolean(),
});

export type TimerRecord = z.infer<typeof timerRecordSchema>;

/** Holds the practice timer and signals each block's end, whichever screen is open. */
export interface TimerService extends UserScopedService {
  records: StoreApi<RecordsById<TimerRecord>>;
  /** Replaces any running timer, and asks for permission to notify. */
  startPractice(plan: Plan, event: CalendarEvent | undefined): void;
  applyAction(action: TimerAction): void;
  endPractice(): void;
  /** Notices a change made in the system settings. */
  refreshPermission(): Promise<void>;
}

export function createTimerService(notifications: LocalNotifications): TimerService {
  const records = createRecordStore({ name: 'timer', version: 1, schema: timerRecordSchema });
  let hapticTimeout: ReturnType<typeof setTimeout> | undefined;
  let lastScheduling = Promise.resolve();

  function getTimer(): PracticeTimer | undefined {
    return records.get(TIMER_RECORD_ID)?.timer;
  }

  function scheduleHaptic(): void {
    clearTimeout(hapticTimeout);
    const timer = getTimer();
    const nextEnd = timer && listBlockEnds(timer, Date.now())[0];
    if (!nextEnd) return;
    hapticTimeout = setTimeout(() => {
      const delayMs = Date.now() - nextEnd.endsAtMs;
      if (delayMs >= 0 && delayMs < MAX_HAPTIC_DELAY_MS) {
        void notificationAsync(NotificationFeedbackType.Warning);
      }
      scheduleHaptic();
    }, nextEnd.endsAtMs - Date.now());
  }

  /** Calls are chained, so that the last change decides what stays scheduled. */
  function scheduleSignals(): Promise<void> {
    scheduleHaptic();
    lastScheduling = lastScheduling
      .then(() => {
        const timer = getTimer();
        const blockEnds = timer ? listBlockEnds(timer, Date.now()) : [];
        return notifications.replaceScheduled(blockEnds.map(createBlockEndNotification));
      })
      // The timer runs without notifications, and its screen shows a notice when they are refused.
      .catch(() => undefined);
    return lastScheduling;
  }

  function saveRecord(record: TimerRecord): void {
    // A timer that the phone could not store still runs from memory.
    records.put(record).catch(() => undefined);
    void scheduleSignals();
  }

  async function savePermission(permissionRequest: Promise<boolean>): Promise<void> {
    const isGranted = await permissionRequest.catch(() => false);
    const record = records.get(TIMER_RECORD_ID);
    if (record) saveRecord({ ...record, areNotificationsRefused: !isGranted });
  }

  return {
    records: records.state,

    startPractice(plan, event) {
      const timer = startTimer(plan, event, Date.now());
      saveRecord({ id: TIMER_RECORD_ID, timer, areNotificationsRefused: false });
      void savePermission(notifications.requestPermission());
    },

    applyAction(action) {
      const record = records.get(TIMER_RECORD_ID);
      if (!record) return;
      saveRecord({ ...record, timer: applyTimerAction(record.timer, action, Date.now()) });
    },

    endPractice() {
      void records.remove(TIMER_RECORD_ID);
      void scheduleSignals();
    },

    refreshPermission: () => savePermission(notifications.hasPermission()),

    async startService(userId) {
      await records.open(userId);
      void scheduleSignals();
    },

    stopService() {
      clearTimeout(hapticTimeout);
      records.close();
    },

    deleteUserFiles: scheduleSignals,
  };
}
