import { checklistItemResource } from './checklistItems/checklistItemResource.js';
import { mealResource } from './meals/mealResource.js';
import { playerResource } from './players/playerResource.js';
import { tournamentResource } from './tournaments/tournamentResource.js';

export const RESOURCES = [playerResource, tournamentResource, checklistItemResource, mealResource];
