import { CIRCUIT_LEVELS } from '../../../domain/circuits.js';

const CIRCUIT_PATTERNS = {
  usta: /\bUSTA\b/i,
  itf: /\bITF\b|itftennis/i,
  utr: /\bUTR\b|utrsports/i,
};
const LEVEL_PATTERNS = { usta: /\b(?:L|Level:? ?)([1-7])\b/gi, itf: /\bJ(\d{2,3})\b/g };
const LEVEL_PREFIXES = { usta: 'L', itf: 'J' };

function listLevels(text, circuit) {
  const levels = [...text.matchAll(LEVEL_PATTERNS[circuit])].map(
    ([, number]) => LEVEL_PREFIXES[circuit] + number,
  );
  return CIRCUIT_LEVELS[circuit].filter((level) => levels.includes(level));
}

/**
 * The circuit and the level that a tournament's page states. A page that names several of either
 * gives none, except that a level decides between circuits: USTA pages quote UTR ratings too.
 *
 * @param {string} text
 * @returns {{circuit?: string, level?: string}}
 */
export function findCircuitLevel(text) {
  const named = Object.keys(CIRCUIT_PATTERNS).filter((name) => CIRCUIT_PATTERNS[name].test(text));
  // Only the ITF has a J60, whereas any organizer can have a Level 4.
  const candidates = ['itf', ...named.filter((name) => name === 'usta')];
  const graded = candidates.filter((name) => listLevels(text, name).length > 0);
  const circuits = graded.length > 0 ? graded : named;
  if (circuits.length !== 1) {
    return {};
  }
  const [circuit] = circuits;
  const levels = graded.length > 0 ? listLevels(text, circuit) : [];
  return levels.length === 1 ? { circuit, level: levels[0] } : { circuit };
}
