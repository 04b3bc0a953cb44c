import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { CalendarEvent, Drawing, Plan, PlanBlock, PlanBody, Sport } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { getFirstDay } from '@/domain/calendar/event-days';

/** The step of the minute steppers. */
export const MINUTE_STEP = 5;
const DEFAULT_BLOCK_MINUTES = 10;
const DEFAULT_TARGET_MINUTES = 60;

export function createBlock(id: string): PlanBlock {
  return { id, name: '', minutes: DEFAULT_BLOCK_MINUTES, notes: '' };
}

function isBlankBlock(block: PlanBlock): boolean {
  const { name, notes, drawingId, clipId, leaderName, playerCount } = block;
  return ![name, notes, drawingId, clipId, leaderName, playerCount].some(Boolean);
}

export type DrillReference = Pick<Drawing, 'id' | 'title'>;

/** Fills the last block if it is blank, and otherwise adds one with `blockId`. */
export function appendDrill(
  blocks: readonly PlanBlock[],
  { id: drawingId, title: name }: DrillReference,
  blockId: string,
): PlanBlock[] {
  const lastBlock = blocks.at(-1);
  return lastBlock && isBlankBlock(lastBlock)
    ? [...blocks.slice(0, -1), { ...lastBlock, drawingId, name }]
    : [...blocks, { ...createBlock(blockId), drawingId, name }];
}

interface NewPlanOptions {
  sport: Sport;
  firstBlockId: string;
  /** Supplies the title, the date and the target length. */
  event?: CalendarEvent;
  /** Supplies the blocks and the tags. */
  source?: Plan;
  /** Supplies the first block, and the title unless there is an event. */
  firstDrill?: DrillReference;
}

function getEventFields(event: CalendarEvent): Pick<PlanBody, 'title' | 'date' | 'targetMinutes'> {
  const minutes = differenceInMinutes(event.endsAt, event.startsAt, { roundingMethod: 'ceil' });
  return {
    title: event.title,
    date: getFirstDay(event),
    targetMinutes: Math.min(minutes, LIMITS.planTargetMaxMinutes),
  };
}

export function createPlanBody({
  sport,
  firstBlockId,
  event,
  source,
  firstDrill,
}: NewPlanOptions): PlanBody {
  const blocks = source?.blocks ?? [createBlock(firstBlockId)];
  return {
    itemType: 'plan',
    sport,
    title: firstDrill?.title ?? '',
    description: '',
    date: null,
    targetMinutes: DEFAULT_TARGET_MINUTES,
    tags: source?.tags ?? [],
    blocks: firstDrill ? appendDrill(blocks, firstDrill, firstBlockId) : blocks,
    ...(event && getEventFields(event)),
  };
}
