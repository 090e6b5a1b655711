export const COMMON_ALLERGIES = [
  'peanut',
  'tree nuts',
  'milk',
  'egg',
  'wheat',
  'gluten',
  'soy',
  'fish',
  'shellfish',
  'sesame',
  'mustard',
  'celery',
  'lupin',
  'sulphites',
];

/** Ignores blank or repeated `text`, and stores a common allergy in its chip's spelling. */
export function addAllergy(allergies, text) {
  const allergy = text.trim().replace(/\s+/g, ' ');
  const lowercaseAllergy = allergy.toLowerCase();
  if (!allergy || allergies.some((existing) => existing.toLowerCase() === lowercaseAllergy)) {
    return allergies;
  }
  return [...allergies, COMMON_ALLERGIES.includes(lowercaseAllergy) ? lowercaseAllergy : allergy];
}

export function diffAllergies(previousAllergies, nextAllergies) {
  return {
    addAllergies: nextAllergies.filter((allergy) => !previousAllergies.includes(allergy)),
    removeAllergies: previousAllergies.filter((allergy) => !nextAllergies.includes(allergy)),
  };
}
