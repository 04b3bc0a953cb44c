import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { type BlockChildren, describeChild } from '@/domain/plans/block-children';

/** One short statement about a plan or a block. `type` selects its icon and colour. */
export interface Fact {
  type: 'drill' | 'clip' | 'leader' | 'players' | 'offline' | 'warning';
  text: string;
}

function isShortOfPlayers({ playerCount }: PlanBlock, event: CalendarEvent): boolean {
  return (playerCount ?? 0) > event.rsvpCounts.yes;
}

/** The clip, and the drill unless the block's name already is its title. */
export function listChildFacts(block: PlanBlock, { drawing, clip }: BlockChildren): Fact[] {
  const facts: Fact[] = [];
  const drillText = drawing && describeChild(drawing, 'Drill');
  if (drillText && drillText !== block.name.trim()) {
    facts.push({ type: drawing === 'removed' ? 'warning' : 'drill', text: drillText });
  }
  if (clip) {
    facts.push({
      type: clip === 'removed' ? 'warning' : 'clip',
      text: describeChild(clip, 'Clip'),
    });
  }
  return facts;
}

/** The block's leader and player count. The count is a warning when fewer go to `event`. */
export function listStaffingFacts(block: PlanBlock, event: CalendarEvent | undefined): Fact[] {
  const facts: Fact[] = [];
  const leaderName = block.leaderName?.trim();
  if (leaderName) facts.push({ type: 'leader', text: `Led by ${leaderName}` });
  if (!block.playerCount) return facts;
  const playerCountText = formatCount(block.playerCount, 'player');
  if (event && isShortOfPlayers(block, event)) {
    const text = `Needs ${playerCountText}, ${event.rsvpCounts.yes} going`;
    return [...facts, { type: 'warning', text }];
  }
  return [...facts, { type: 'players', text: playerCountText }];
}

/** How many players go to `event`, and how many of `blocks` need more. */
export function listAttendanceFacts(blocks: readonly PlanBlock[], event: CalendarEvent): Fact[] {
  const { yes, maybe, unanswered } = event.rsvpCounts;
  const counts = [
    `${yes} going`,
    maybe > 0 && `${maybe} maybe`,
    unanswered > 0 && `${unanswered} no answer`,
  ];
  const facts: Fact[] = [{ type: 'players', text: counts.filter(Boolean).join(' · ') }];
  const shortBlockCount = blocks.filter((block) => isShortOfPlayers(block, event)).length;
  if (shortBlockCount > 0) {
    const text = `Too few players for ${formatCount(shortBlockCount, 'block')}`;
    facts.push({ type: 'warning', text });
  }
  return facts;
}
