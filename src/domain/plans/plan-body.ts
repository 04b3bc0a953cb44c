import { differenceInMinutes } from 'date-fns';

import type { CalendarEvent, Plan, PlanBlock, PlanBody, Sport } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';

const DEFAULT_BLOCK_MINUTES = 10;
const DEFAULT_TARGET_MINUTES = 60;

export function createBlock(id: string): PlanBlock {
  return { id, name: '', minutes: DEFAULT_BLOCK_MINUTES, notes: '' };
}

export function isBlankBlock(block: PlanBlock): boolean {
  const { name, notes, drawingId, clipId, leaderName, playerCount } = block;
  return ![name, notes, drawingId, clipId, leaderName, playerCount].some(Boolean);
}

interface NewPlanOptions {
  sport: Sport;
  firstBlockId: string;
  /** Supplies the title, the date and the target length. */
  event?: CalendarEvent;
  /** Supplies the blocks and the tags. */
  source?: Plan;
}

function getEventFields(event: CalendarEvent): Pick<PlanBody, 'title' | 'date' | 'targetMinutes'> {
  const minutes = differenceInMinutes(event.endsAt, event.startsAt, { roundingMethod: 'ceil' });
  return {
    title: event.title,
    date: event.localStartsAt.slice(0, 'YYYY-MM-DD'.length),
    targetMinutes: Math.min(minutes, LIMITS.planTargetMaxMinutes),
  };
}

export function createPlanBody({ sport, firstBlockId, event, source }: NewPlanOptions): PlanBody {
  return {
    itemType: 'plan',
    sport,
    title: '',
    description: '',
    date: null,
    targetMinutes: DEFAULT_TARGET_MINUTES,
    tags: source?.tags ?? [],
    blocks: source?.blocks ?? [createBlock(firstBlockId)],
    ...(event && getEventFields(event)),
  };
}
