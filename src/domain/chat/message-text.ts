import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import type { Message } from '@/contracts/api.gen';

// Trailing punctuation is not part of the URL.
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)\]'"’”])/i;

export function splitLinks(body: string): { text: string; isLink: boolean }[] {
  // `split` puts the captured links at the odd indexes.
  return body
    .split(LINK_PATTERN)
    .map((text, index) => ({ text, isLink: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

export function formatDayLabel(sentAt: string, now: Date): string {
  if (isSameDay(sentAt, now)) return 'Today';
  if (isSameDay(sentAt, subDays(now, 1))) return 'Yesterday';
  return format(sentAt, isSameYear(sentAt, now) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** One line for a message, which names a card only by its type: its title may be hidden. */
export function summarizeMessage(message: Pick<Message, 'body' | 'itemRef' | 'isDeleted'>): string {
  if (message.isDeleted) return 'Message deleted';
  return message.body || `Sent a ${message.itemRef?.itemType}`;
}
