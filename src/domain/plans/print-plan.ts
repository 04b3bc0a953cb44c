import { SPORT_LABELS } from '@/constants/teams';
import type { CalendarEvent, Plan, PlanBlock } from '@/contracts/api.gen';
import { escapeMarkup } from '@/domain/escape-markup';
import {
  describeChild,
  getBlockChildren,
  getBlockNotes,
  getBlockTitle,
  getReadableChild,
} from '@/domain/plans/block-children';
import { describeEventTime } from '@/domain/plans/plan-events';
import { listStaffingFacts } from '@/domain/plans/plan-facts';
import {
  formatPlanDate,
  formatStartTime,
  getStartOffset,
  getTotalMinutes,
} from '@/domain/plans/plan-timing';
import { getFrameWidth, renderFrames, renderLegends } from '@/domain/plans/print-diagrams';
import { PRINT_STYLES } from '@/domain/plans/print-styles';

const SIDE_GAP_PX = 12;

/** Escapes and joins the parts that are present. Returns nothing when none is. */
function renderParagraph(className: string, ...parts: unknown[]): string {
  const text = parts.filter(Boolean).join(' · ');
  return text && `<p class="${className}">${escapeMarkup(text)}</p>`;
}

function renderHeader(plan: Plan, event: CalendarEvent | undefined): string {
  const schedule = event
    ? [describeEventTime(event), event.location, `${event.rsvpCounts.yes} going`]
    : [plan.date && formatPlanDate(plan.date)];
  const length = `${getTotalMinutes(plan.blocks)} of ${plan.targetMinutes} min`;
  return `<header><h1>${escapeMarkup(plan.title)}</h1>
    ${renderParagraph('schedule', ...schedule)}
    ${renderParagraph('details', SPORT_LABELS[plan.sport], length, plan.ownerName)}
    ${renderParagraph('notes', plan.description.trim())}</header>`;
}

function renderBlock(
  plan: Plan,
  block: PlanBlock,
  index: number,
  event: CalendarEvent | undefined,
): string {
  const { drawing, clip } = getBlockChildren(block, plan);
  const title = getBlockTitle(block, index, drawing);
  const drillText = drawing && describeChild(drawing, 'Drill');
  const details = renderParagraph(
    'details',
    drillText !== title && drillText,
    ...listStaffingFacts(block, event).map(({ text }) => text),
    typeof clip === 'object' && `Clip: ${clip.title}`,
  );

  // A single frame is rendered beside the text, and a sequence under it.
  const diagram = getReadableChild(drawing);
  const sequence = diagram && diagram.frames.length > 1 ? renderFrames(diagram) : '';
  const sideColumn =
    diagram?.frames.length === 1
      ? `<td class="side" style="width:${getFrameWidth(diagram) + SIDE_GAP_PX}px">${renderFrames(diagram)}</td>`
      : '';
  const startTime = formatStartTime(getStartOffset(plan.blocks, index), event);
  return `<section><table><tr>
    <td class="time"><h2>${escapeMarkup(startTime)}</h2><p class="details">${block.minutes} min</p></td>
    <td><h2>${escapeMarkup(title)}</h2>${details}${renderParagraph('notes', getBlockNotes(block, drawing))}${sequence}</td>
    ${sideColumn}</tr></table></section>`;
}

/** The plan as a self-contained HTML document for printing. */
export function renderPlanHtml(plan: Plan, event: CalendarEvent | undefined): string {
  const blocks = plan.blocks.map((block, index) => renderBlock(plan, block, index, event));
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeMarkup(plan.title)}</title><style>${PRINT_STYLES}</style></head>
    <body>${renderHeader(plan, event)}${blocks.join('')}${renderLegends(plan.drawings)}</body></html>`;
}
