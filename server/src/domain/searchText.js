/** Lowercases `text`, removes its accents and reduces punctuation to single spaces. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s.,()/_-]+/g, ' ')
    .trim()
    .toLowerCase();
}
