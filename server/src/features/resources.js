import { budgetResource } from './budgets/budgetResource.js';
import { checklistItemResource } from './checklistItems/checklistItemResource.js';
import { checklistTemplateResource } from './checklistItems/checklistTemplateResource.js';
import {
  coachContactResource,
  collegeStepResource,
  ratingResource,
} from './college/collegeResources.js';
import { expenseResource } from './expenses/expenseResource.js';
import { matchResource } from './matches/matchResource.js';
import { mealResource } from './meals/mealResource.js';
import { playerResource } from './players/playerResource.js';
import { reminderResource } from './reminders/reminderResource.js';
import { costAgreementResource } from './sharedCosts/costAgreementResource.js';
import { repaymentResource } from './sharedCosts/repaymentResource.js';
import { tournamentResource } from './tournaments/tournamentResource.js';
import { travelItemResource } from './travelItems/travelItemResource.js';

export const RESOURCES = [
  playerResource,
  tournamentResource,
  checklistItemResource,
  checklistTemplateResource,
  travelItemResource,
  matchResource,
  reminderResource,
  expenseResource,
  budgetResource,
  costAgreementResource,
  repaymentResource,
  collegeStepResource,
  ratingResource,
  coachContactResource,
  mealResource,
];
