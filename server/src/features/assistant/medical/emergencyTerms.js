import { compileTerms } from './patterns.js';

export const EMERGENCY = compileTerms(`
  (?:cant|isnt|not|stopped|barely|hardly|trouble|difficulty|hard to|struggling to|struggles to) breathe?(?:ing)?|gasping
  unconscious|unresponsive|(?:isnt|not) (?:responding|responsive)(?! (?:well )?to)|wont wake|(?:cant|hard to) wake|(?:isnt|not) waking
  (?:passed|passing|passes|blacked|blacking) out|fainted|collapsed (?:on|at|after|and|during)|(?:just|he|she|has) collapsed|lost consciousness
  seizures?|seizing(?! the)|convuls*|anaphyla*|overdos*|choking on|heart attack|cardiac
  (?:throat|tongue|lips?|face) (?:\\w+ ){0,3}(?:swell*|swollen|closing|tight|blue|puff*)|swollen (?:throat|tongue|lips?|face)|turning blue|blue lips
  chest (?:\\w+ )?(?:pains?|hurts?)|pain in (?:his|her|the) chest|clutching (?:his|her) chest
  (?:stopped|isnt|not) sweating|(?:has|having|got|think its|might be) (?:a )?heat ?stroke|slurr*|disorient*|delirious
  cant remember (?:the score|what happened|where|the fall|falling)|doesnt know where (?:he|she) is
  wont stop bleeding|bleeding (?:heavily|badly|a lot|wont stop)|(?:coughing|vomiting|throwing) (?:up )?blood|bone (?:is )?(?:sticking|poking)
  cant (?:feel|move) (?:his|her|their) (?:legs?|arms?|neck)|struck by lightning
  (?:used|gave|need|needs|give|use) (?:\\w+ ){0,2}epi ?pen|(?:swallowed|took) (?:\\w+ ){0,3}(?:too many|bottle of|handful of) (?:\\w+ )?(?:pills|tablets)
`);

export const SELF_HARM = compileTerms(`
  suicid*|self harm*|(?:kill|killing|cut|cuts|cutting|harm|harms|harming|burning) (?:him|her|them|my)self
  (?:want*|going|threaten*|talk* about) (?:to )?(?:hurt|hurting) (?:him|her|them|my)self
  (?:want*|wish*) (?:\\w+ ){0,3}(?:die|dead|disappear)|(?:wasnt|werent|not|never) (?:be |been )?(?:alive|born)|better off (?:dead|without (?:him|her|me))
  (?:doesnt|dont) want to (?:live|be alive|be here any ?more|exist|wake up)|end(?:ing)? (?:it all|(?:his|her|my) life)|(?:point|worth) (?:in |of )?living
`);
