// The API's types, for JSDoc. `npm run generate:api` generates them from openapi.yaml.

/** @typedef {import('../../../src/api/generated/schema').components['schemas']} Schemas */

/** @typedef {Schemas['Match']} Match */
/** @typedef {Schemas['MatchResult']} MatchResult */
/** @typedef {Schemas['MatchSet']} MatchSet */
/** @typedef {Schemas['Player']} Player */
/** @typedef {Schemas['PlayerPatch']} PlayerPatch */
/** @typedef {Schemas['Tournament']} Tournament */
/** @typedef {Schemas['TournamentPatch']} TournamentPatch */
/** @typedef {Schemas['TravelItem']} TravelItem */
/** @typedef {Schemas['ChecklistItem']} ChecklistItem */
/** @typedef {Schemas['ChecklistTemplate']} ChecklistTemplate */
/** @typedef {Schemas['Expense']} Expense */
/** @typedef {Schemas['PurchaseCreate']} PurchaseCreate */
/** @typedef {Schemas['PurchasePatch']} PurchasePatch */
/** @typedef {Schemas['Payer']} Payer */
/** @typedef {Schemas['CostAgreement']} CostAgreement */
/** @typedef {Schemas['Repayment']} Repayment */
/** @typedef {Schemas['Rating']} Rating */
/** @typedef {Schemas['CoachContact']} CoachContact */
/** @typedef {Schemas['Reminder']} Reminder */
/** @typedef {Schemas['Invite']} Invite */
/** @typedef {Schemas['User']} User */

export {};
