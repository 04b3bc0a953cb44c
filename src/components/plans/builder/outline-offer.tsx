import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useAdapters } from '@/context/services-context';
import { createOutline, isBlankBlock } from '@/domain/plans/plan-body';
import { getTargetError } from '@/domain/plans/plan-validation';
import type { PlanStore } from '@/services/plans/plan-store';

/** Offers a starting point while every block is blank. */
export function OutlineOffer({ store }: { store: PlanStore }): ReactNode {
  const { createUuid } = useAdapters();
  const isOffered = useStore(
    store,
    ({ blocks, targetMinutes }) => blocks.every(isBlankBlock) && !getTargetError(targetMinutes),
  );

  function applyOutline(): void {
    store.setState(({ targetMinutes }) => ({ blocks: createOutline(targetMinutes, createUuid) }));
  }

  return (
    isOffered && (
      <Notice
        icon="bulb-outline"
        message="Want a head start? Get a typical practice, from warm-up to cool-down, timed to your target."
        action={{ label: 'Use an outline', onPress: applyOutline }}
      />
    )
  );
}
