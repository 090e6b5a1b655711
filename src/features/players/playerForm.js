import { MAX_ALLERGY_COUNT, validatePlayer } from '../../../server/src/domain/player.js';
import { MAX_LENGTHS } from '../../api/generated/constants';
import { buildRecordSchema } from '../../forms/buildRecordSchema';
import { PLAYER_PALETTE } from '../../theme';
import { addAllergy, diffAllergies } from './allergies';

/** @import { Player } from '../../api/types' */

export const PLAY_STYLE_OPTIONS = [
  { value: 'baseline', label: 'Baseline' },
  { value: 'all_court', label: 'All-court' },
  { value: 'serve_and_volley', label: 'Serve and volley' },
  { value: 'counterpuncher', label: 'Counterpuncher' },
];

export const HAND_OPTIONS = [
  { value: 'right', label: 'Right' },
  { value: 'left', label: 'Left' },
];

const ERROR_MESSAGES = {
  name: {
    required: 'Enter the player’s name',
    too_long: `Use ${MAX_LENGTHS.Player.name} characters or fewer`,
  },
  birthDate: {
    required: 'Add the date of birth',
    in_future: 'Date of birth can’t be in the future',
  },
  allergies: { too_long: `List ${MAX_ALLERGY_COUNT} allergies or fewer` },
};

export function describePlayerError({ field, code }) {
  return { name: field, message: ERROR_MESSAGES[field]?.[code] ?? 'Check this and try again' };
}

/**
 * The first color that the fewest of `players` use.
 *
 * @param {Player[]} players
 */
export function chooseColorIndex(players) {
  const playerCounts = PLAYER_PALETTE.map(
    (_, index) => players.filter((player) => player.colorIndex === index).length,
  );
  return playerCounts.indexOf(Math.min(...playerCounts));
}

export function toPlayerValues(player, defaultColorIndex) {
  return {
    name: player?.name ?? '',
    birthDate: player?.birthDate ?? null,
    playStyle: player?.playStyle ?? 'baseline',
    hand: player?.hand ?? 'right',
    colorIndex: player?.colorIndex ?? defaultColorIndex,
    allergies: player?.allergies ?? [],
    typedAllergy: '',
  };
}

/** An allergy that was typed but not added is saved too: dropping it could endanger the player. */
export function toPlayerFields({ typedAllergy, ...values }) {
  return {
    ...values,
    name: values.name.trim(),
    allergies: addAllergy(values.allergies, typedAllergy),
  };
}

export function toPlayerPatch({ allergies, ...changedFields }, initialFields) {
  return { ...changedFields, ...(allergies && diffAllergies(initialFields.allergies, allergies)) };
}

export function buildPlayerSchema(today) {
  return buildRecordSchema(
    (values) => validatePlayer(toPlayerFields(values), today),
    describePlayerError,
  );
}
