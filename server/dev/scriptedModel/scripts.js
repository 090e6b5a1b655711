import { answerBookingRequest } from './bookingScript.js';
import { answerChatRequest } from './chatScript.js';
import { answerMealRequest } from './mealScript.js';
import { answerTournamentRequest } from './tournamentScript.js';

/** Maps the name of a request's first tool to a function from `{ text, messages }` to a completion. */
export const SCRIPTS = {
  redirect_medical: answerChatRequest,
  report_booking: answerBookingRequest,
  report_tournament: answerTournamentRequest,
  suggest_meals: answerMealRequest,
};
