import { createOptionFormatter, formatList } from '../../forms/recordType';
import { formatDate } from '../../utils/dates';
import { HAND_OPTIONS, PLAY_STYLE_OPTIONS } from './playerForm';

/** @type {Record<string, import('../../forms/recordType').RecordType>} */
export const recordTypes = {
  players: {
    noun: 'player',
    icon: 'account-outline',
    form: { name: 'PlayerForm', idParam: 'playerId' },
    fields: {
      name: { label: 'Name' },
      birthDate: { label: 'Date of birth', format: formatDate },
      playStyle: { label: 'Playing style', format: createOptionFormatter(PLAY_STYLE_OPTIONS) },
      hand: { label: 'Dominant hand', format: createOptionFormatter(HAND_OPTIONS) },
      allergies: { label: 'Allergies', format: formatList },
      addAllergies: { label: 'Allergies added', format: formatList },
      removeAllergies: { label: 'Allergies removed', format: formatList },
      nonFoodAllergies: { label: 'Not a food', format: formatList },
      graduationYear: { label: 'Graduation year' },
    },
  },
};
