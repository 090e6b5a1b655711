/** The form that reopens a rejected write of each collection, and its parameter for the record ID. */
const FORM_ROUTES = {
  players: { name: 'PlayerForm', idParam: 'playerId' },
  tournaments: { name: 'TournamentForm', idParam: 'tournamentId' },
  travelItems: { name: 'TravelForm', idParam: 'travelItemId' },
  expenses: { name: 'ExpenseForm', idParam: 'expenseId' },
  reminders: { name: 'ReminderForm', idParam: 'reminderId' },
  ratings: { name: 'RatingForm', idParam: 'ratingId' },
  coachContacts: { name: 'CoachContactForm', idParam: 'contactId' },
};

export const hasForm = (collection) => collection in FORM_ROUTES;

/** Returns the arguments of `navigation.navigate` that reopen `write`, which yields `record`. */
export function getFormRoute(write, record) {
  const { name, idParam } = FORM_ROUTES[write.collection];
  return [
    name,
    {
      rejectedWriteKey: write.key,
      ...(record.tournamentId && { tournamentId: record.tournamentId }),
      ...(write.type === 'update' && { [idParam]: write.id }),
    },
  ];
}
