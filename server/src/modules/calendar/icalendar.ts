import ICAL from 'ical.js';
import type { EventRow } from '../../db/schema/calendar.js';

// The library does not count the space that starts a folded line, whose limit is 75 bytes.
ICAL.foldLength = 74;

const REFRESH_INTERVAL = 'PT1H';

// The jCal forms (RFC 7265). A value of type `unknown` is written as it is.
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], children: Component[]];

/** iCalendar text allows no control characters other than tabs and escaped line breaks. */
function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Control}\t\n]/gu, '');
}

function createTextProperty(name: string, text: string): Property {
  return [name, {}, 'text', removeControlCharacters(text)];
}

function createTimeProperty(name: string, time: Date): Property {
  return [name, {}, 'date-time', time.toISOString().replace(/\.\d+Z$/, 'Z')];
}

function createEventComponent(event: EventRow): Component {
  const properties: Property[] = [
    createTextProperty('uid', event.id),
    ['sequence', {}, 'integer', event.revision],
    createTimeProperty('dtstamp', event.updatedAt),
    createTimeProperty('dtstart', event.startsAt),
    createTimeProperty('dtend', event.endsAt),
    // Some calendar apps show a cancelled event like any other, so the title includes the status.
    createTextProperty('summary', event.isCancelled ? `Cancelled: ${event.title}` : event.title),
  ];
  if (event.location) properties.push(createTextProperty('location', event.location));
  if (event.notes) properties.push(createTextProperty('description', event.notes));
  properties.push(createTextProperty('status', event.isCancelled ? 'CANCELLED' : 'CONFIRMED'));
  return ['vevent', properties, []];
}

/** An iCalendar document (RFC 5545) with times in UTC. */
export function formatCalendar(name: string, events: EventRow[]): string {
  // The name is not escaped, so a line break in it would start a new property.
  const singleLineName = removeControlCharacters(name).replaceAll('\n', ' ');
  const properties: Property[] = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', '-//Drillside//Team calendar//EN'),
    ['name', {}, 'unknown', singleLineName],
    ['x-wr-calname', {}, 'unknown', singleLineName],
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  return ICAL.stringify(['vcalendar', properties, events.map(createEventComponent)]);
}
