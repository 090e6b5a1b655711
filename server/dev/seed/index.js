import { getDateInZone } from '../../src/domain/timezones.js';
import { writeFamily } from '../../src/sync/familyWrite.js';
import { hasDemoAccounts, seedAccounts } from './accounts.js';
import { seedBudgets } from './budgets.js';
import { seedChecklists } from './checklists.js';
import { seedCollege } from './college.js';
import { seedExpenses } from './expenses.js';
import { seedInvites } from './invites.js';
import { seedMatches } from './matches.js';
import { seedMeals } from './meals.js';
import { seedPlayers } from './players.js';
import { seedReminders } from './reminders.js';
import { seedSharedCosts } from './sharedCosts.js';
import { seedTournaments } from './tournaments.js';
import { seedTravelItems } from './travelItems.js';

async function seedFeatures(write) {
  const demo = { today: getDateInZone(write.now, write.family.timezone) };
  demo.players = await seedPlayers(write, demo);
  demo.tournaments = await seedTournaments(write, demo);
  await seedChecklists(write, demo);
  await seedTravelItems(write, demo);
  await seedMatches(write, demo);
  await seedReminders(write, demo);
  demo.agreement = await seedSharedCosts(write, demo);
  await seedExpenses(write, demo);
  await seedBudgets(write, demo);
  await seedCollege(write, demo);
  await seedMeals(write, demo);
  await seedInvites(write);
}

/** Seeds once, in one transaction: an existing demo account is left as it is. */
export async function seedDemoFamily(dependencies) {
  await dependencies.db.transaction(async (trx) => {
    if (!(await hasDemoAccounts(trx))) {
      const familyId = await seedAccounts(trx);
      await writeFamily({ ...dependencies, db: trx }, familyId, seedFeatures);
    }
  });
}
