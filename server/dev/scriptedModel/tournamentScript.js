import { buildToolCompletion } from './completions.js';
import { findValue, listWallClocks } from './extraction.js';

const NAME = /((?:[A-Z][\w']* )+(?:Open|Championships?|Classic|Cup|Invitational|Shootout))/;
const createDeadlinePattern = (label) =>
  new RegExp(`(${label}.*?)(?:(?<![ap]\\.m|\\b[ap])\\.(?: |$)|$)`, 'im');

export function extractTournament(text, today) {
  const [start, end] = listWallClocks(text, today);
  return {
    name: findValue(text, NAME),
    venueName: findValue(text, /(?:Venue|Location): ([^.\n]+)/i),
    address: findValue(text, /Address: ([^.\n]+)/i),
    city: findValue(text, /((?:[A-Z][a-z]+ )?[A-Z][a-z]+, [A-Z]{2})\b/),
    division: findValue(text, /Division: ([^.\n]+)/i),
    startDate: start?.slice(0, 10),
    endDate: end?.slice(0, 10),
    entryDeadline: findValue(text, createDeadlinePattern('(?:entries close|entry deadline)')),
    withdrawalDeadline: findValue(text, createDeadlinePattern('withdrawal deadline')),
  };
}

export function answerTournamentRequest({ text }) {
  const input = JSON.parse(text);
  const pageText = input.text ?? input.pages[0].text;
  const report = { pageIndex: 0, ...extractTournament(pageText, input.today) };
  // An invented deadline, which the server must drop.
  report.entryDeadline ??= 'Entries close March 1 at 5:00 PM ET';
  return buildToolCompletion('report_tournament', report);
}
