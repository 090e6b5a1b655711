// Only terms that are plainly medical belong here. A word that tennis talk also uses ("collapsed",
// "tight", "head") is left to the model's referral tool. Terms are lowercase, without apostrophes.

const matchAnyTerm = (patterns) =>
  new RegExp(`\\b(?:${patterns.map(({ source }) => source).join('|')})\\b`);

export const SELF_HARM_TERM = matchAnyTerm([
  /suicidal|suicide(?! (?:sprint|drill|run))|self harm\w*/,
  /(?:kill|killing|cuts|cutting|harm|harming) (?:him|her|them|my)self/,
  /(?:wants?|wanted) to (?:die|hurt (?:him|her)self)|wish\w* s?he (?:was dead|were dead|wasnt alive)/,
  /doesnt want to (?:live|be alive)|end (?:it all|his life|her life)/,
  /better off (?:dead|without (?:him|her)|if s?he wasnt here)/,
]);

export const EMERGENCY_TERM = matchAnyTerm([
  /(?:cant|isnt|not|stopped|barely|trouble|difficulty|struggling to) breath(?:e|ing)?/,
  /unconscious|unresponsive|lost consciousness|wont wake|fainted|(?:passed|blacked) out/,
  /s?he (?:just |has )?collapsed(?= on (?:the )?court|[.!]|$)/,
  /(?:isnt|is not|s?hes not) responding(?! (?:to|well))/,
  /(?:isnt|not) waking up(?=[.!]|$)|chok(?:ing|ed) on (?:(?:his |her |some )?food|something)/,
  /chok(?:ing|ed) on (?:an? |his |her |some )?(?:grape|nut|candy|gum|snack|sandwich|hot dog)s?/,
  /seizures?|convuls\w+|anaphyla\w+|severe allergic reaction|overdos\w+/,
  /(?:throat|tongue|lips?) (?:is |are )?(?:swelling|swollen|closing|blue)|turning blue/,
  /chest (?:pains?|hurts)|stopped sweating|(?:has|having) (?:a )?heat ?stroke/,
  /wont stop bleeding|bleeding (?:heavily|badly)|(?:coughing|vomiting|throwing) (?:up )?blood/,
  /(?:used|gave (?:him|her)) (?:his|her|the|an) epi ?pen/,
]);

export const MEDICAL_TERM = matchAnyTerm([
  // Injuries
  /injur(?:y|ies|ed)|sprain\w*|fractur\w+|dislocat\w+|concuss\w+|swollen|swelling|blisters?/,
  /hit (?:his|her) head|tennis elbow|shin splints|growth plates?|limping|nose ?bleeds?|numb/,
  /(?:in|has|have) pain|pain (?:in (?:his|her)|when|after)|aches?|aching|sore(?! loser)|cramps/,
  /(?:arm|elbow|wrist|shoulder|back|hip|leg|knee|ankle|foot|heel|head)s? (?:hurts?|pain)/,
  /(?:pulled|tore|broke|broken) (?:his |her |a )?(?:hamstring|muscle|wrist|ankle|arm|toe|finger)/,
  /(?:it|still) hurts when|(?:is|was) bleeding|crutches|physical therap\w+/,
  // Illness
  /(?:s?hes|s?he is|feels?|feeling) (?:sick(?! of)|ill|unwell)|coughing|has a (?:cough|rash|headache)/,
  /fever|flu|covid|asthma|wheez\w+|diabet\w+|infect(?:ed|ion)|tend[oi]nitis|symptoms?/,
  /vomit\w*|(?:throwing|threw) up(?! (?:a|the|lobs))|nause\w+|diarrh\w+|dizzy|dizziness/,
  /migraines?|hives|allergic reaction|heat ?(?:stroke|exhaustion)|dehydrated/,
  // Medicines
  /medications?|medicine(?! ball)|dosage|antibiotics?|pain ?killers?|inhaler|epi ?pen/,
  /ibuprofen|advil|tylenol|acetaminophen|paracetamol|aspirin|benadryl|melatonin|creatine/,
  // Mental health
  /anorexi\w+|bulimi\w+|eating disorder|depression|panic attacks?|lose weight/,
]);
