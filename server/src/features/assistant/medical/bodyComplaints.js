import { compileTerms } from './patterns.js';

const BODY_PART = compileTerms(`
  head|skull|temple|forehead|face|eyes?|ears?|nose|mouth|jaw|tooth|teeth|lips?|throat|neck|shoulders?|arms?|biceps?|triceps?|elbows?|forearms?|wrists?|hands?|palms?|fingers?|thumbs?|knuckles?|pinky|nails?
  chest|heart|stomach|tummy|belly|abs|abdomen|abdominals?|(?<=(?:his|her|my|their|lower|upper|bad) )back(?! (?:on|in|to|into|foot|leg|swing|hand)\\b)|spine|hips?|glutes?|thighs?|quads?|hamstrings?|hammy
  knees?|legs?|shins?|calf|calves|ankles?|heels?|foot|feet|arch|arches|toes?|muscles?|joints?|bones?|skin
`).source;

// Words that are ordinary in tennis talk and medical only beside a body part.
const STATE = compileTerms(`
  stiff*|tight|tightness|tender|puffy|purple|black|blue|red|redness|bumps?|knots?|spots|peeling|raw|oozing|burn*|sting*|ring(?:s|ing)|pounding|racing|races|flutter*|skips|skipping|bigger|size of|noises?|sound
  click*|pops|popped|popping|crack*|crunch*|grind(?:s|ing)|lock(?:s|ed|ing) up|buckl*|(?:gives?|gave|giving) (?:way|out)|seiz(?:es|ed) up|crooked|deformed|sticks? out|out of (?:place|its socket)|twitch*|broken|torn|problems?|issues?|trouble
  bother*|(?:acting|playing|flar*) up|killing|(?:feels?|felt|feeling|looks?) (?:\\w+ )?(?:funny|weird|off|odd|strange|wrong|hot|loose|unstable)|not right|dodgy|(?:gone|goes|went) dead|brace|sleeve|support|strain|tear|pull|sprain
`).source;
const ACTION = compileTerms(`
  rolled|twisted|pulled|broke|broken|torn|tore|chipped|cuts?|scraped?|grazed?|jammed|stubbed|tweak*|hyperextend*|pinch*|jarred|wrenched|banged|bashed|bumped|knocked|smacked|(?:landed|fell|went over) on(?:to)?
  rub(?:s|bing)|clutch*|grab(?:s|bing)|holds|holding|favou?ring|complain* (?:about|of)|wrong with|tape|taping|taped|strap*|ice|iced|icing|wrap*|bandage*|brace (?:for|on)|rest|stiff|bad|(?:bumps?|spots?|marks?|knot|tightness|burning|clicking|popping|pressure) (?:in|on|under|behind|below)
  cant (?:\\w+ )?(?:lift|raise|bend|straighten|move|turn|close|open|feel|stand on)
`).source;

const OWNER = '(?:his|her|my|their|sons|daughters|kids|childs)';
const SIDE = '(?:(?:left|right|lower|upper|big|little|hitting|playing|serving|tossing) )?';
const listWords = (maxCount) => `(?: [^ .?!\\n]+){0,${maxCount}}? `;

const BODY_COMPLAINT = new RegExp(
  [
    `${BODY_PART},?${listWords(3)}${STATE}`,
    `${ACTION} (?:(?:${OWNER}|an?|the|both) )?${SIDE}${BODY_PART}`,
    `\\b(?:hit|struck|smacked|whacked|ball|racquet|racket)${listWords(4)}(?:in|on|to) (?:${OWNER}|the) (?:\\w+ of \\w+ )?(?:head|face|eye|temple|throat|nose|mouth|ear)\\b`,
    `\\bhit (?:the back of )?${OWNER} head\\b|\\bwent over on\\b`,
  ].join('|'),
);
const OWNED_BODY_PART = new RegExp(`\\b${OWNER} ${SIDE}${BODY_PART}`);

const COACHING_TOPIC = compileTerms(`
  forehands?|backhands?|volley*|slices?|topspin|spin|toss|swing*|strokes?|footwork|stance|grips?|contact|follow through|split step|technique|drills?|tactics?|strateg*|routines?|rotat*|position|cues?|bend(?:ing)? (?:his|her) knees|consolation|draws?|power|balance|ready position
  (?:on|in|for|into|of) (?:the|his|her) (?:\\w+ )?(?:serve|return|shot)s?|on the ball|big points?|tiebreaks?|opponents?|mov(?:e|es|ing) (?:his|her) feet|(?:quick|slow|lazy|fast|flat footed)(?:er)?|strength*|warm ?up|stretch(?:es|ing) (?:before|after)
  nerv(?:es|ous)|confiden*|focus*|temper|attitude|motivat*|rankings?|ratings?|utr|age group|(?:play|playing|move|moving) up|coach*|lessons?|racquets?|rackets?|strings?|shoes|entry|entries|deadlines?|hotels?|flights?|college|scholarships?
  (?:in|into|inside|out of|over|keeps?|loses?|losing|lost|drops?|hangs?|use|using) (?:his|her) (?:own )?head|(?:his|her) heart (?:is |isnt |not )*(?:in|set)|break(?:s|ing)? my heart|on (?:his|her) (?:toes|heels|feet)|off (?:his|her) back|my (?:head|hands)|(?:his|her) hands on|eyes? on
  los(?:e|es|ing|s|ses)|win|wins|winning|matches (?:a|in|per)|hours (?:a|per)|travel*|doubles|tournaments
`);
const HEALTH_CONCERN = compileTerms(`
  is (?:it|that|this) (?:\\w+ )?(?:normal|safe|dangerous|serious|harmful|healthy)|should (?:i|we) (?:be )?(?:worr(?:y|ied)|concerned)|(?:safe|ok|okay|fit|well enough|alright) to (?:play|train|compete)
  (?:should|can|could) (?:he|she) (?:still|even) (?:play|train|compete)|play through (?:it|this|that)|sit (?:it |this one )?out|(?:how long|when) (?:\\w+ ){1,4}(?:recover|back on court|play again)|(?:see|seeing) (?:someone|somebody|a professional)
  exhausted|fatigue*|weak|sleepy|sleep(?:s|ing)? (?:problems?|badly|poorly)|thirsty|anxiety|shaking|shaky|trembl*|sweats|fell(?! (?:behind|apart|in love|short))|accident|collided|sensation|flare*|recover(?:y|ing)? from|came down with|coming down with|in bed|lie down|getting worse|wont go away|hasnt gone (?:away|down)
`);

/** True for a complaint about a body part, and for a body part outside any talk of technique. */
export function hasBodyComplaint(text) {
  return BODY_COMPLAINT.test(text) || (OWNED_BODY_PART.test(text) && !COACHING_TOPIC.test(text));
}

/** True for "is that normal?" or "she is exhausted" outside any talk of technique or planning. */
export function hasHealthConcern(text) {
  return HEALTH_CONCERN.test(text) && !COACHING_TOPIC.test(text);
}
