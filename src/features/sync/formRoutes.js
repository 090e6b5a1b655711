/**
 * The form that reopens a rejected write of each collection. `idParam` is its parameter for the
 * record's ID, and `fieldParams` are the record's fields that it takes as parameters.
 */
const FORM_ROUTES = {
  players: { name: 'PlayerForm', idParam: 'playerId' },
  tournaments: { name: 'TournamentForm', idParam: 'tournamentId' },
  travelItems: { name: 'TravelForm', idParam: 'travelItemId', fieldParams: ['tournamentId'] },
  expenses: { name: 'ExpenseForm', idParam: 'expenseId', fieldParams: ['tournamentId'] },
  budgets: { name: 'BudgetForm', fieldParams: ['playerId', 'season'] },
  reminders: { name: 'ReminderForm', idParam: 'reminderId', fieldParams: ['tournamentId'] },
  ratings: { name: 'RatingForm', idParam: 'ratingId' },
  coachContacts: { name: 'CoachContactForm', idParam: 'contactId' },
};

export const hasForm = (collection) => collection in FORM_ROUTES;

/** Returns the arguments of `navigation.navigate` that reopen `write`, which yields `record`. */
export function getFormRoute(write, record) {
  const { name, idParam, fieldParams = [] } = FORM_ROUTES[write.collection];
  const fields = fieldParams
    .filter((field) => record[field])
    .map((field) => [field, record[field]]);
  return [
    name,
    {
      rejectedWriteKey: write.key,
      ...Object.fromEntries(fields),
      ...(idParam && write.type === 'update' && { [idParam]: write.id }),
    },
  ];
}
