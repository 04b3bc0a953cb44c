import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import type { CalendarEvent, Plan } from '@/contracts/api.gen';
import { getPosition } from '@/domain/timer/practice-timer';
import { useTimerRecord } from '@/hooks/timer/use-timer-record';
import { useNow } from '@/hooks/use-now';

interface StartTimerButtonProps {
  plan: Plan;
  event: CalendarEvent | undefined;
  onOpenTimer: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Starts the plan's timer or returns to it. Asks before it replaces another plan's. */
export function StartTimerButton({
  plan,
  event,
  onOpenTimer,
  style,
}: StartTimerButtonProps): ReactElement {
  const { timer: timerService } = useServices();
  const timer = useTimerRecord()?.timer;
  const nowMs = useNow().getTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const activeTimer = timer && getPosition(timer, nowMs).block ? timer : undefined;
  const isThisPlanActive = activeTimer?.planId === plan.id;

  function startPractice(): void {
    setIsConfirming(false);
    timerService.startPractice(plan, event);
    onOpenTimer();
  }

  function handlePress(): void {
    if (isThisPlanActive) onOpenTimer();
    else if (activeTimer) setIsConfirming(true);
    else startPractice();
  }

  return (
    <>
      <Button
        label={isThisPlanActive ? 'Open timer' : 'Start timer'}
        icon="stopwatch-outline"
        variant="secondary"
        size="compact"
        onPress={handlePress}
        style={style}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Replace the running timer?"
        message={`The timer for “${timer?.planTitle}” will end.`}
        confirmLabel="Start this plan"
        onConfirm={startPractice}
      />
    </>
  );
}
