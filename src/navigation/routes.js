import { SHEET_SCREEN_OPTIONS } from '../components';
import { CalendarFeedScreen } from '../features/calendar/screens/CalendarFeedScreen';
import { ChecklistItemFormScreen } from '../features/checklist/screens/ChecklistItemFormScreen';
import { ChecklistScreen } from '../features/checklist/screens/ChecklistScreen';
import { CoachContactFormScreen } from '../features/college/screens/CoachContactFormScreen';
import { CollegeScreen } from '../features/college/screens/CollegeScreen';
import { CollegeStepsScreen } from '../features/college/screens/CollegeStepsScreen';
import { RatingFormScreen } from '../features/college/screens/RatingFormScreen';
import { RatingsScreen } from '../features/college/screens/RatingsScreen';
import { SchoolScreen } from '../features/college/screens/SchoolScreen';
import { ExpenseFormScreen } from '../features/expenses/screens/ExpenseFormScreen';
import { ExpensesScreen } from '../features/expenses/screens/ExpensesScreen';
import { FamilyScreen } from '../features/family/screens/FamilyScreen';
import { InviteFormScreen } from '../features/family/screens/InviteFormScreen';
import { InviteOfferScreen } from '../features/family/screens/InviteOfferScreen';
import { JoinFamilyScreen } from '../features/family/screens/JoinFamilyScreen';
import { MatchFormScreen } from '../features/matches/screens/MatchFormScreen';
import { MatchScoreScreen } from '../features/matches/screens/MatchScoreScreen';
import { MealsScreen } from '../features/meals/screens/MealsScreen';
import { PlayerFormScreen } from '../features/players/screens/PlayerFormScreen';
import { PlayersScreen } from '../features/players/screens/PlayersScreen';
import { ReminderFormScreen } from '../features/reminders/screens/ReminderFormScreen';
import { RemindersScreen } from '../features/reminders/screens/RemindersScreen';
import { AllPlayersScreen } from '../features/season/screens/AllPlayersScreen';
import { BudgetFormScreen } from '../features/season/screens/BudgetFormScreen';
import { DisplayNameScreen } from '../features/settings/screens/DisplayNameScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { CostAgreementFormScreen } from '../features/sharedCosts/screens/CostAgreementFormScreen';
import { RepaymentFormScreen } from '../features/sharedCosts/screens/RepaymentFormScreen';
import { SharedCostsScreen } from '../features/sharedCosts/screens/SharedCostsScreen';
import { ExportScreen } from '../features/spreadsheets/screens/ExportScreen';
import { ImportScreen } from '../features/spreadsheets/screens/ImportScreen';
import { PaywallScreen } from '../features/subscription/screens/PaywallScreen';
import { RejectedWritesScreen } from '../features/sync/screens/RejectedWritesScreen';
import { TournamentDetailScreen } from '../features/tournamentDetail/screens/TournamentDetailScreen';
import { TournamentSectionScreen } from '../features/tournamentDetail/screens/TournamentSectionScreen';
import { TournamentFormScreen } from '../features/tournamentForm/screens/TournamentFormScreen';
import { TravelFormScreen } from '../features/travel/screens/TravelFormScreen';

/** @typedef {{rejectedWriteKey?: string}} FormParams The rejected write that a form corrects. */

/**
 * Every route, with its parameters. A form without its record's ID creates a record.
 *
 * @typedef {object} RouteParams
 * @property {{season: number}} AllPlayers
 * @property {undefined} Assistant
 * @property {FormParams & {playerId: string, season: number}} BudgetForm
 * @property {undefined} Calendar
 * @property {undefined} CalendarFeed
 * @property {{tournamentId: string}} Checklist
 * @property {{tournamentId: string, category?: string}} ChecklistItemForm
 * @property {FormParams & {contactId?: string, draft?: object}} CoachContactForm
 * @property {undefined} College
 * @property {undefined} CollegeSteps
 * @property {FormParams} CostAgreementForm
 * @property {undefined} DisplayName
 * @property {FormParams & {expenseId?: string, repeatedExpenseId?: string, tournamentId?: string, season?: number, category?: string, isOfferedFee?: boolean}} ExpenseForm
 * @property {{playerId?: string, tournamentId?: string, season?: number, month?: string, category?: string}} Expenses
 * @property {undefined} Export
 * @property {undefined} Family
 * @property {{collection?: 'tournaments' | 'expenses'}} Import
 * @property {{email?: string}} InviteForm
 * @property {{invite: import('../api/types').ReceivedInvite}} InviteOffer
 * @property {{code?: string}} JoinFamily
 * @property {FormParams & {tournamentId: string, matchId?: string, event?: 'singles' | 'doubles'}} MatchForm
 * @property {{matchId: string}} MatchScore
 * @property {{playerId?: string, timing?: import('../api/types').MealSuggestion['timing']} | undefined} Meals
 * @property {undefined} More
 * @property {{isFirstPlayer: true}} Onboarding
 * @property {undefined} Paywall
 * @property {FormParams & {playerId?: string, initialName?: string, shouldGoBack?: boolean}} PlayerForm
 * @property {undefined} Players
 * @property {FormParams & {ratingId?: string}} RatingForm
 * @property {undefined} Ratings
 * @property {undefined} RejectedWrites
 * @property {FormParams & {reminderId?: string, tournamentId?: string}} ReminderForm
 * @property {undefined} Reminders
 * @property {FormParams & {repaymentId?: string}} RepaymentForm
 * @property {{schoolKey: string}} School
 * @property {{season?: number}} Season
 * @property {undefined} Settings
 * @property {undefined} SharedCosts
 * @property {undefined} SignIn
 * @property {{email: string}} SignInCode
 * @property {{screen?: string, params?: object}} Tabs
 * @property {{tournamentId: string}} TournamentDetail
 * @property {FormParams & {tournamentId?: string, draft?: object, notice?: string, date?: string}} TournamentForm
 * @property {undefined} Tournaments
 * @property {{tournamentId: string, section: import('../features/tournamentDetail/sections').SectionName}} TournamentSection
 * @property {FormParams & {tournamentId: string, travelItemId?: string, draft?: object}} TravelForm
 */

/** The stack screens of a signed-in user. */
export const ROUTES = [
  { name: 'AllPlayers', component: AllPlayersScreen },
  { name: 'BudgetForm', component: BudgetFormScreen, options: SHEET_SCREEN_OPTIONS },
  { name: 'CalendarFeed', component: CalendarFeedScreen },
  { name: 'Checklist', component: ChecklistScreen },
  { name: 'ChecklistItemForm', component: ChecklistItemFormScreen, options: SHEET_SCREEN_OPTIONS },
  { name: 'CoachContactForm', component: CoachContactFormScreen },
  { name: 'College', component: CollegeScreen },
  { name: 'CollegeSteps', component: CollegeStepsScreen },
  { name: 'CostAgreementForm', component: CostAgreementFormScreen },
  { name: 'DisplayName', component: DisplayNameScreen },
  { name: 'ExpenseForm', component: ExpenseFormScreen, options: SHEET_SCREEN_OPTIONS },
  { name: 'Expenses', component: ExpensesScreen },
  { name: 'Export', component: ExportScreen },
  { name: 'Family', component: FamilyScreen },
  { name: 'Import', component: ImportScreen },
  { name: 'InviteForm', component: InviteFormScreen },
  { name: 'InviteOffer', component: InviteOfferScreen },
  { name: 'JoinFamily', component: JoinFamilyScreen },
  { name: 'MatchForm', component: MatchFormScreen },
  { name: 'MatchScore', component: MatchScoreScreen, options: SHEET_SCREEN_OPTIONS },
  { name: 'Meals', component: MealsScreen },
  { name: 'Paywall', component: PaywallScreen },
  { name: 'PlayerForm', component: PlayerFormScreen },
  { name: 'Players', component: PlayersScreen },
  { name: 'RatingForm', component: RatingFormScreen },
  { name: 'Ratings', component: RatingsScreen },
  { name: 'RejectedWrites', component: RejectedWritesScreen },
  { name: 'ReminderForm', component: ReminderFormScreen },
  { name: 'Reminders', component: RemindersScreen },
  { name: 'RepaymentForm', component: RepaymentFormScreen, options: SHEET_SCREEN_OPTIONS },
  { name: 'School', component: SchoolScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'SharedCosts', component: SharedCostsScreen },
  { name: 'TournamentDetail', component: TournamentDetailScreen },
  { name: 'TournamentForm', component: TournamentFormScreen },
  { name: 'TournamentSection', component: TournamentSectionScreen },
  { name: 'TravelForm', component: TravelFormScreen },
];
