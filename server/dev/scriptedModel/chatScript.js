import { answerBookingRequest } from './bookingScript.js';
import { buildCompletion, buildToolCompletion } from './completions.js';
import { extractTournament } from './tournamentScript.js';

const LOOKUP =
  /\b(?:find|look ?up|search(?: for)?|details (?:for|of|on)|add)\b(?: the)? ?(.*)|(.*\btournaments near\b.*)/i;
const BOOKING = /\b(?:check.?in|departs?|pick.?up)\b.*\d/is;
const PERIOD = /\bwhat.*\b(today|tomorrow|(?:this|next) week(?:end)?)\b/i;
const YOUNG_PLAYER_MAX_AGE = 11;

const TIPS_BY_TOPIC = [
  [
    /serve/i,
    'Aim higher over the net and let spin bring the ball down. Try ten in a row to the backhand.',
  ],
  [/backhand|forehand/i, 'Turn the shoulders before the ball bounces, and meet it out in front.'],
  [
    /volley|\bnet\b/i,
    'Split-step as the opponent swings, then block the ball with a short, firm motion.',
  ],
  [
    /nerv|pressure|tight|los[est]/i,
    'Use one routine between points: turn away, breathe out, pick a target.',
  ],
  [/snack|\beat\b/i, 'A peanut butter and banana sandwich is a good snack between matches.'],
  [/warm/i, 'Five minutes of easy running and side steps, then mini tennis, then serves.'],
];
const TIPS_BY_STYLE = {
  baseline: 'As a baseliner, build points with depth crosscourt before changing direction.',
  all_court: 'As an all-court player, follow the first short ball in to the net.',
  serve_and_volley: 'As a serve-and-volleyer, put first serves in before adding pace.',
  counterpuncher: 'As a counterpuncher, reset with height and make the opponent hit one more ball.',
};

function writeCoachingTip(text, { age, playStyle }) {
  const [, topicTip] = TIPS_BY_TOPIC.find(([pattern]) => pattern.test(text)) ?? [];
  const ageTip =
    age <= YOUNG_PLAYER_MAX_AGE
      ? `At ${age}, keep it short and make it a game.`
      : `At ${age}, finish practice with points that start from that shot.`;
  return [topicTip, TIPS_BY_STYLE[playStyle], ageTip].filter(Boolean).join(' ');
}

function answerRecordQuestion(text) {
  const tournament = /\b(?:in|for|at) (?:the )?([A-Z][\w ]+)/.exec(text)?.[1];
  const type = /\b(?:hotel|flight|car)\b/.exec(text)?.[0];
  const period = PERIOD.exec(text)?.[1].toLowerCase().replace(' ', '_');
  if (/\bspen[dt]\b/i.test(text)) {
    const category = /travel|equipment|coaching|food/.exec(text)?.[0];
    return buildToolCompletion('show_spending', { category, tournament });
  }
  if (type) {
    return buildToolCompletion('show_bookings', { type, tournament });
  }
  if (/\breminders?\b/i.test(text)) {
    return buildToolCompletion('list_reminders', {});
  }
  return period ? buildToolCompletion('show_schedule', { period }) : null;
}

export function answerChatRequest({ text, messages }) {
  const profile = JSON.parse(messages[0].content.split('\n').at(-1));
  const report = extractTournament(text, profile.today);
  if (report.name && report.startDate) {
    return buildToolCompletion('report_tournament', report);
  }
  if (BOOKING.test(text)) {
    return answerBookingRequest({ text: JSON.stringify({ text, today: profile.today }) });
  }
  if (/deadline|\bclos(?:e|es|ing)\b|\bdue\b/i.test(text)) {
    const named = profile.upcomingTournaments.find(({ name }) =>
      text.toLowerCase().includes(name.toLowerCase()),
    );
    return buildToolCompletion('list_deadlines', { tournamentIndex: named?.index });
  }
  const query = LOOKUP.exec(text)?.slice(1).find(Boolean);
  if (query) {
    return buildToolCompletion('search_tournament', { query: query.slice(0, 200) });
  }
  return (
    answerRecordQuestion(text) ?? buildCompletion({ content: writeCoachingTip(text, profile) })
  );
}
