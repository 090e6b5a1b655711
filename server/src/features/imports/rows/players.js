import { toMatchKey } from '../cells/text.js';

/**
 * Returns the ID of the row's player: the one that its Player cell or a heading names, or else the
 * default. Null means that the user left that name out.
 */
export function readPlayerId(row, { players, defaultPlayerId, questions }) {
  const name = row.getLine('player') || row.section.playerName;
  if (!name) {
    return defaultPlayerId;
  }
  const exactMatches = players.filter((player) => player.name === name);
  const matches = exactMatches.length
    ? exactMatches
    : players.filter((player) => toMatchKey(player.name) === toMatchKey(name));
  if (matches.length === 1) {
    return matches[0].id;
  }
  const answer = questions.ask(`player:${toMatchKey(name)}`, { example: name });
  // While the question is open no row is shown, and reading this one finds its other questions.
  if (answer === null) {
    return defaultPlayerId;
  }
  return players.find((player) => player.id === answer)?.id ?? null;
}
