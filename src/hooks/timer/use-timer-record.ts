import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { TIMER_RECORD_ID, type TimerRecord } from '@/services/timer/timer-service';

/** The practice timer, running, paused or finished, until the coach ends it. */
export function useTimerRecord(): TimerRecord | undefined {
  return useStore(useServices().timer.records, (records) => records[TIMER_RECORD_ID]);
}
