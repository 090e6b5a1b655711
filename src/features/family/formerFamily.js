import { selectFamilyValue, setFamilyValue } from '../../store';

const VALUE_NAME = 'formerOwnerName';

/** The name of the owner whose family the user was in before the current one. */
export const selectFormerOwnerName = (state) => selectFamilyValue(state, VALUE_NAME);
export const setFormerOwnerName = (name) => setFamilyValue(VALUE_NAME, name);
