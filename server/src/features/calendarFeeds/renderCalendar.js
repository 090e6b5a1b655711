import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import ICAL from 'ical.js';
import { isCalendarDate } from '../../domain/dates.js';
import { generateEvents } from './feedEvents.js';

const REFRESH_INTERVAL = 'PT1H';
const EVENTS_PER_TASK = 20;
const CALENDAR_END = 'END:VCALENDAR\r\n';

// A line has at most 75 octets, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

// Properties and components are built as jCal (RFC 7265), which ical.js serializes.

// RFC 5545 allows no control character in text.
const buildText = (name, text) => [name, {}, 'text', text.replace(/\p{Cc}+/gu, ' ')];

const buildTime = (name, value) =>
  isCalendarDate(value)
    ? [name, {}, 'date', value]
    : [name, {}, 'date-time', `${new Date(value).toISOString().slice(0, 19)}Z`];

const buildAlarm = ({ summary, alarmLeadHours }) => [
  'valarm',
  [
    buildText('action', 'DISPLAY'),
    buildText('description', summary),
    ['trigger', {}, 'duration', `-PT${alarmLeadHours}H`],
  ],
  [],
];

/** @param {import('./feedEvents.js').FeedEvent} event */
function buildEvent(event) {
  const { id, summary, location, description, start, end, alarmLeadHours, sources } = event;
  const latest = sources.reduce((left, right) => (right.revision > left.revision ? right : left));
  const properties = [
    buildText('uid', `${id}@changeover`),
    ['sequence', {}, 'integer', latest.revision],
    buildTime('dtstamp', latest.updatedAt),
    buildTime('last-modified', latest.updatedAt),
    buildTime('dtstart', start),
    end && buildTime('dtend', end),
    buildText('summary', summary),
    location && buildText('location', location),
    description && buildText('description', description),
    buildText('transp', 'TRANSPARENT'),
  ];
  return ['vevent', properties.filter(Boolean), alarmLeadHours ? [buildAlarm(event)] : []];
}

function renderHeader(name) {
  const properties = [
    buildText('version', '2.0'),
    buildText('prodid', '-//Changeover//Calendar feed//EN'),
    buildText('name', name),
    buildText('x-wr-calname', name),
    ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
    ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
  ];
  return ICAL.stringify(['vcalendar', properties, []]).slice(0, -CALENDAR_END.length);
}

/** Renders a few events per task, so that a large feed delays no other request. */
export async function renderCalendar(content) {
  const player = content.players.find(({ id }) => id === content.playerId);
  const parts = [renderHeader(player ? `${player.name}’s tennis` : 'Family tennis')];
  for (const event of generateEvents(content)) {
    parts.push(ICAL.stringify(buildEvent(event)));
    if (parts.length % EVENTS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
  }
  return [...parts, CALENDAR_END].join('');
}
