import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NotificationNotice } from '@/components/timer/notification-notice';
import { PracticeSummary } from '@/components/timer/practice-summary';
import { ProjectedFinish } from '@/components/timer/projected-finish';
import { TimerBlockContent } from '@/components/timer/timer-block-content';
import { TimerClock } from '@/components/timer/timer-clock';
import { TimerControls } from '@/components/timer/timer-controls';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Screen } from '@/components/ui/screen';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { getPosition } from '@/domain/timer/practice-timer';
import { TICK_INTERVAL_MS } from '@/domain/timer/timer-labels';
import { useTimerDevice } from '@/hooks/timer/use-timer-device';
import { useTimerRecord } from '@/hooks/timer/use-timer-record';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useNow } from '@/hooks/use-now';
import type { TimerRecord } from '@/services/timer/timer-service';
import type { RootScreenProps } from '@/types/routes';

type ScreenProps = RootScreenProps<'PracticeTimer'>;

function TimerView({ record, navigation }: ScreenProps & { record: TimerRecord }): ReactElement {
  const { timer: timerService } = useServices();
  const showToast = useShowToast();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { timer } = record;
  const { blocks, isPaused } = timer;
  const nowMs = useNow(TICK_INTERVAL_MS).getTime();
  const { block, blockIndex, blockRemainingMs } = getPosition(timer, nowMs);
  const openItem = useCallback(
    (itemId: string) => navigation.push('ItemDetail', { itemId }),
    [navigation],
  );
  const [viewport, handleViewportLayout] = useLayoutSize();
  useTimerDevice();

  function endPractice(): void {
    navigation.goBack();
    timerService.endPractice();
  }

  function finishOnTime(): void {
    timerService.applyAction('finishOnTime');
    showToast('Remaining blocks shortened. Your plan is unchanged.');
  }

  if (!block) {
    return (
      <Screen
        title="Timer"
        subtitle={timer.planTitle}
        hasOfflineNotice={false}
        onBack={endPractice}
        footer={
          <>
            <Button label="Done" onPress={endPractice} />
            <Button
              label="Back to the last block"
              variant="ghost"
              onPress={() => timerService.applyAction('back')}
            />
          </>
        }
      >
        <PracticeSummary timer={timer} />
      </Screen>
    );
  }
  return (
    <Screen
      title={isPaused ? 'Paused' : `Block ${blockIndex + 1} of ${blocks.length}`}
      subtitle={timer.planTitle}
      hasOfflineNotice={false}
      onBack={navigation.goBack}
      layout="fixed"
      action={
        <Button
          label="End"
          variant="secondary"
          size="compact"
          onPress={() => setIsConfirmingEnd(true)}
        />
      }
      header={
        <TimerClock
          block={block}
          nextBlock={blocks[blockIndex + 1]}
          remainingMs={blockRemainingMs}
          isPaused={isPaused}
        />
      }
      footer={
        <>
          <ProjectedFinish timer={timer} nowMs={nowMs} onFinishOnTime={finishOnTime} />
          <TimerControls isPaused={isPaused} onAction={timerService.applyAction} />
        </>
      }
    >
      {/* The key resets the scroll position for each block. */}
      <ScrollView
        key={blockIndex}
        onLayout={handleViewportLayout}
        contentContainerStyle={styles.content}
      >
        <TimerBlockContent
          timer={timer}
          blockIndex={blockIndex}
          viewportHeight={viewport?.height ?? Infinity}
          onOpenItem={openItem}
        />
        <NotificationNotice isRefused={record.areNotificationsRefused} />
      </ScrollView>
      <ConfirmSheet
        isOpen={isConfirmingEnd}
        onClose={() => setIsConfirmingEnd(false)}
        title="End this practice?"
        message={`The timer for “${timer.planTitle}” stops. The plan stays as it is.`}
        confirmLabel="End practice"
        cancelLabel="Keep going"
        onConfirm={endPractice}
      />
    </Screen>
  );
}

export function PracticeTimerScreen(props: ScreenProps): ReactElement {
  const record = useTimerRecord();
  // There is no record while the screen closes after the practice has ended.
  return record ? <TimerView {...props} record={record} /> : <Screen hasOfflineNotice={false} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
