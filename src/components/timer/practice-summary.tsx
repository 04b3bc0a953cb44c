import type { ReactElement } from 'react';

import { BlockOutline } from '@/components/plans/block-outline';
import { SurfacePanel } from '@/components/timer/surface-panel';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { formatCount } from '@/domain/format-count';
import type { PracticeTimer } from '@/domain/timer/practice-timer';
import { usePlan } from '@/hooks/plans/use-plan';

/** What the timer shows after its last block. */
export function PracticeSummary({ timer }: { timer: PracticeTimer }): ReactElement {
  const { data: plan } = usePlan(timer.planId);
  return (
    <>
      <SurfacePanel sport={timer.sport}>
        <Icon name="trophy" size={36} color="onScrim" />
        <AppText role="heading" variant="title" color="onScrim" align="center">
          Practice complete
        </AppText>
        <AppText color="onScrim">{formatCount(timer.blocks.length, 'block')} done</AppText>
      </SurfacePanel>
      <BlockOutline title="What you covered" plan={plan} blocks={timer.blocks} />
    </>
  );
}
