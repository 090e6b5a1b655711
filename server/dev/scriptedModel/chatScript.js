import { buildCompletion, buildToolCompletion } from './completions.js';
import { extractTournament } from './tournamentScript.js';

const LOOKUP =
  /\b(?:find|look ?up|search(?: for)?|details (?:for|of|on)|add)\b(?: the)? ?(.*)|(.*\btournaments near\b.*)/i;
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

export function answerChatRequest({ text, messages }) {
  const profile = JSON.parse(messages[0].content.split('\n').at(-1));
  const report = extractTournament(text, profile.today);
  if (report.name && report.startDate) {
    return buildToolCompletion('report_tournament', report);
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
  return buildCompletion({ content: writeCoachingTip(text, profile) });
}
