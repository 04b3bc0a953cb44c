import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatTimeOfDay } from '@/domain/format-time';
import { getProjectedFinishMs, type PracticeTimer } from '@/domain/timer/practice-timer';
import { canFinishOnTime } from '@/domain/timer/timer-actions';
import { describeLateness, getLateMinutes } from '@/domain/timer/timer-labels';

const MAX_FONT_SCALE = 1.3;

interface ProjectedFinishProps {
  timer: PracticeTimer;
  nowMs: number;
  onFinishOnTime: () => void;
}

export function ProjectedFinish({
  timer,
  nowMs,
  onFinishOnTime,
}: ProjectedFinishProps): ReactElement {
  const { deadlineMs, eventId } = timer;
  const finishMs = getProjectedFinishMs(timer, nowMs);
  const lateMinutes = getLateMinutes(finishMs, deadlineMs);
  const isLate = lateMinutes > 0;
  const hasButton = isLate && canFinishOnTime(timer, nowMs);
  const projection = `${formatTimeOfDay(finishMs)} · ${describeLateness(lateMinutes)}`;

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText
          variant="smallStrong"
          color={isLate ? 'error' : 'text'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {hasButton ? projection : `Finish ${projection}`}
        </AppText>
        <AppText
          variant="small"
          color="textSecondary"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {eventId ? 'Event ends' : 'Target'} {formatTimeOfDay(deadlineMs)}
        </AppText>
      </View>
      {hasButton && (
        <Button
          label="Finish on time"
          variant="secondary"
          size="compact"
          onPress={onFinishOnTime}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_TARGET },
  texts: { flex: 1 },
  button: { maxWidth: '50%', paddingHorizontal: SPACING.md },
});
