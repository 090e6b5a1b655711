export async function seedChecklists({ trx }, { tournaments }) {
  const completedIds = Object.values(tournaments)
    .filter(({ status }) => status === 'completed')
    .map(({ id }) => id);
  await trx('checklistItems')
    .whereIn('tournamentId', [...completedIds, tournaments.sonoran.id])
    .update({ done: true });
  await trx('checklistItems')
    .where({ tournamentId: tournaments.desert.id })
    .whereIn('label', ['Flight booked', 'Hotel booked', 'Shoes', 'Membership card'])
    .update({ done: true });
  await trx('checklistItems')
    .where({ tournamentId: tournaments.coastal.id, category: 'registration' })
    .update({ done: true });
}
