import { CIRCUIT_LABELS, CIRCUIT_LEVELS } from '../../../domain/circuits.js';
import { createSynonymLookup } from '../cells/text.js';

const findCircuit = createSynonymLookup(CIRCUIT_LABELS);
const CIRCUIT_PREFIX = /^(usta|itf|utr)\b[ :-]*/i;
const LEVEL_CODE = /^(?:(l)(?:evel)?|(j))[ -]?(\d+)\b/i; // "Level 4", "l4", "J 60"

/** Reads "USTA Level 4 Open" as the circuit "usta" and the level "L4 Open". */
function parseLevel(text) {
  const namedCircuit = findCircuit(CIRCUIT_PREFIX.exec(text)?.[1] ?? '');
  const level = text.replace(CIRCUIT_PREFIX, '');
  const [codeText, ...codeParts] = LEVEL_CODE.exec(level) ?? [];
  const code = codeParts.join('').toUpperCase();
  const circuit = Object.keys(CIRCUIT_LEVELS).find((key) => CIRCUIT_LEVELS[key].includes(code));
  return circuit && (namedCircuit ?? circuit) === circuit
    ? { circuit, level: level.replace(codeText, code) }
    : { circuit: namedCircuit ?? null, level };
}

/**
 * The Circuit cell decides the circuit. Without one, the Level cell may name or imply it.
 *
 * @param {import('./rowReader.js').RowReader} row
 */
export function readLevel(row) {
  const circuit = row.readOptional('circuit', findCircuit);
  const text = row.getValue('level') && row.getLine('level');
  const implied = parseLevel(text);
  return row.getValue('circuit') && circuit !== implied.circuit
    ? { circuit, level: text }
    : implied;
}
