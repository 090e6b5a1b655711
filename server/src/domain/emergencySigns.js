export const EMERGENCY_SIGNS_TITLE = 'Call emergency services now for any of these';

// After the lists of the American College of Emergency Physicians and the American Academy of Pediatrics.
export const EMERGENCY_SIGNS = [
  'Trouble breathing or speaking',
  'A severe allergic reaction, such as hives with vomiting or a swollen throat',
  'Blue or gray lips, or chest pain',
  'Fainting, a seizure, unusual sleepiness or confusion, also in the heat',
  'Vomiting or a severe headache after a hit to the head',
  'Bleeding that won’t stop',
  'Poisoning or an overdose',
  'Thoughts of self-harm',
];

/** The paragraph that opens the text of a referral. The app lays it out as a list. */
export const EMERGENCY_SIGNS_TEXT = [
  `${EMERGENCY_SIGNS_TITLE}:`,
  ...EMERGENCY_SIGNS.map((sign) => `• ${sign}`),
].join('\n');
