import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { getPosition } from '@/domain/timer/practice-timer';
import { formatCountdown, TICK_INTERVAL_MS } from '@/domain/timer/timer-labels';
import { useTimerRecord } from '@/hooks/timer/use-timer-record';
import { useNow } from '@/hooks/use-now';

/** Links to the running timer, also after a restart. Otherwise renders nothing. */
export function RunningTimerCard(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const timer = useTimerRecord()?.timer;
  const nowMs = useNow(isFocused && timer ? TICK_INTERVAL_MS : undefined).getTime();
  const position = timer && getPosition(timer, nowMs);
  if (!timer || !position?.block) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={timer.isPaused ? 'pause' : 'stopwatch'} tone="success" />}
        title={timer.isPaused ? 'Practice paused' : 'Practice running'}
        subtitle={position.block.title}
        value={formatCountdown(position.blockRemainingMs)}
        onPress={() => navigation.navigate('PracticeTimer')}
      />
    </RowGroup>
  );
}
