import { answerBookingRequest } from './bookingScript.js';
import { answerMealRequest } from './mealScript.js';
import { answerTournamentRequest } from './tournamentScript.js';

/** Maps the name of a request's only tool to a function from `{ text, messages }` to a completion. */
export const SCRIPTS = {
  report_booking: answerBookingRequest,
  report_tournament: answerTournamentRequest,
  suggest_meals: answerMealRequest,
};
