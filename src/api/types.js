// Short names for the schemas of the OpenAPI file.

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @typedef {Schemas['Account']} Account */
/** @typedef {Schemas['BookingDraft']} BookingDraft */
/** @typedef {Schemas['Budget']} Budget */
/** @typedef {Schemas['CalendarFeed']} CalendarFeed */
/** @typedef {Schemas['ChatLink']} ChatLink */
/** @typedef {Schemas['ChatMessage']} ChatMessage */
/** @typedef {Schemas['ChecklistItem']} ChecklistItem */
/** @typedef {Schemas['ChecklistTemplate']} ChecklistTemplate */
/** @typedef {Schemas['CoachContact']} CoachContact */
/** @typedef {Schemas['CostAgreement']} CostAgreement */
/** @typedef {Schemas['Expense']} Expense */
/** @typedef {Schemas['Family']} Family */
/** @typedef {Schemas['Invite']} Invite */
/** @typedef {Schemas['Match']} Match */
/** @typedef {Schemas['MatchResult']} MatchResult */
/** @typedef {Schemas['MealSuggestion']} MealSuggestion */
/** @typedef {Schemas['Member']} Member */
/** @typedef {Schemas['Payer']} Payer */
/** @typedef {Schemas['Player']} Player */
/** @typedef {Schemas['Problem']} Problem */
/** @typedef {Schemas['Pull']} Pull */
/** @typedef {Schemas['Rating']} Rating */
/** @typedef {Schemas['ReceivedInvite']} ReceivedInvite */
/** @typedef {Schemas['Reminder']} Reminder */
/** @typedef {Schemas['ReminderQuestion']} ReminderQuestion */
/** @typedef {Schemas['Repayment']} Repayment */
/** @typedef {Schemas['Tournament']} Tournament */
/** @typedef {Schemas['TravelItem']} TravelItem */
/** @typedef {Schemas['User']} User */

/** @typedef {keyof Schemas['Changes']} CollectionName */

/**
 * @template {CollectionName} C
 * @typedef {NonNullable<Schemas['Changes'][C]>[number]} RecordOf
 */

/**
 * @template T
 * @typedef {(dispatch: Function, getState: Function, extra: object) => Promise<T>} Thunk
 */

export {};
