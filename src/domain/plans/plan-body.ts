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

export function isBlankBlock(block: PlanBlock): boolean {
  const { name, notes, drawingId, clipId, leaderName, playerCount } = block;
  return ![name, notes, drawingId, clipId, leaderName, playerCount].some(Boolean);
}

/** `endRatio` is the part of the practice that has passed when the block ends. */
const OUTLINE = [
  { name: 'Warm-up', endRatio: 2 / 12 },
  { name: 'Skills', endRatio: 5 / 12 },
  { name: 'Team play', endRatio: 8 / 12 },
  { name: 'Scrimmage', endRatio: 11 / 12 },
  { name: 'Cool-down', endRatio: 1 },
];

/** The blocks of a typical practice of `targetMinutes`. A short one omits those with no time left. */
export function createOutline(targetMinutes: number, createId: () => string): PlanBlock[] {
  const stepCount = Math.floor(targetMinutes / MINUTE_STEP);
  const getEndMinute = (endRatio = 0): number =>
    endRatio === 1 ? targetMinutes : Math.round(stepCount * endRatio) * MINUTE_STEP;
  return OUTLINE.map(({ name, endRatio }, index) => ({
    ...createBlock(createId()),
    name,
    minutes: Math.min(
      getEndMinute(endRatio) - getEndMinute(OUTLINE[index - 1]?.endRatio),
      LIMITS.blockMaxMinutes,
    ),
  })).filter(({ minutes }) => minutes > 0);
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
