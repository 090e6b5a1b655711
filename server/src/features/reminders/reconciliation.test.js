import { describe, expect, it } from 'vitest';
import { buildPlayer } from '../../../test/builders.js';
import { createReminderHelpers } from '../../../test/reminderHelpers.js';
import { useTestServer } from '../../../test/useTestServer.js';

const server = useTestServer();
const { createOwner, deliver, deliverAfter, getInstant, listReminders, listSubjects } =
  createReminderHelpers(server);

const listScheduled = async (user) =>
  (await listReminders(user)).filter(({ status }) => status === 'scheduled');

async function arrangeTournament(hours, fields) {
  const family = await createOwner();
  const tournament = await family.createTournament({ entryDeadline: getInstant(hours), ...fields });
  const patchTournament = (patch) => family.owner.patch(`/v1/tournaments/${tournament.id}`, patch);
  return { ...family, tournament, patchTournament };
}

describe('tournament reminders', () => {
  it('lists one reminder in 7 days for a deadline in 10 days', async () => {
    const { owner, player, tournament } = await arrangeTournament(240);

    expect(await listReminders(owner)).toMatchObject([
      {
        playerId: player.id,
        tournamentId: tournament.id,
        kind: 'entry_deadline',
        fireAt: getInstant(168),
        status: 'scheduled',
        createdBy: 'system',
      },
    ]);
  });

  it('creates none for a deadline that has passed', async () => {
    const { owner } = await arrangeTournament(-1);

    expect(await listReminders(owner)).toEqual([]);
  });

  it('reschedules when the deadline moves', async () => {
    const { owner, patchTournament } = await arrangeTournament(240);

    await patchTournament({ entryDeadline: getInstant(300) });

    expect(await listScheduled(owner)).toMatchObject([{ fireAt: getInstant(228) }]);
  });

  it.each([{ entryDeadline: null }, { status: 'withdrawn' }])('cancels on %o', async (patch) => {
    const { owner, patchTournament } = await arrangeTournament(240);

    await patchTournament(patch);

    expect(await listReminders(owner)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('restores the reminder when the tournament leaves withdrawn', async () => {
    const { owner, patchTournament } = await arrangeTournament(240);
    await patchTournament({ status: 'withdrawn' });

    await patchTournament({ status: 'entered' });

    expect(await listReminders(owner)).toMatchObject([{ status: 'scheduled' }]);
  });

  it('leaves the reminders out of the sync when only the notes change', async () => {
    const { owner, patchTournament } = await arrangeTournament(240);
    const { cursor } = await owner.pull();

    await patchTournament({ notes: 'Clay' });

    expect((await owner.pull(cursor)).changes.reminders).toBeUndefined();
  });

  it('does not repeat a sent reminder after a withdrawal is undone', async () => {
    const { owner, patchTournament } = await arrangeTournament(48);
    await deliver();

    await patchTournament({ status: 'withdrawn' });
    await patchTournament({ status: 'planned' });
    await deliver();

    expect(listSubjects(owner)).toHaveLength(1);
  });

  it('schedules a new reminder when the deadline moves after the first was sent', async () => {
    const { owner, patchTournament } = await arrangeTournament(48);
    await deliver();

    await patchTournament({ entryDeadline: getInstant(240) });

    expect(await listScheduled(owner)).toMatchObject([{ fireAt: getInstant(168) }]);
  });

  it('reminds again when a deadline moves away and back', async () => {
    const { owner, patchTournament } = await arrangeTournament(48);
    await deliver();

    await patchTournament({ entryDeadline: getInstant(240) });
    await patchTournament({ entryDeadline: getInstant(48) });
    await deliver();

    expect(listSubjects(owner)).toHaveLength(2);
  });

  it('sends nothing more when a second deadline is added at the same instant', async () => {
    const { owner, patchTournament } = await arrangeTournament(48);
    await deliver();

    await patchTournament({ withdrawalDeadline: getInstant(48) });
    await deliver();

    expect(listSubjects(owner)).toHaveLength(1);
  });
});

describe('final reminder', () => {
  const listFinalSubjects = (user) => listSubjects(user).filter((text) => text.startsWith('Final'));

  it('follows 24 hours before the entry deadline of a planned tournament', async () => {
    const { owner } = await arrangeTournament(72);
    await deliver();

    await deliverAfter(48);

    expect(listFinalSubjects(owner)).toEqual([
      'Final reminder: Entry closes in 24h · Maya · Desert Open',
    ]);
  });

  it('moves to the withdrawal deadline once entered', async () => {
    const { owner, patchTournament } = await arrangeTournament(60, {
      withdrawalDeadline: getInstant(72),
    });
    await deliver();

    await patchTournament({ status: 'entered' });
    await deliverAfter(48);

    expect(listFinalSubjects(owner)).toEqual([
      'Final reminder: Withdrawal closes in 24h · Maya · Desert Open',
    ]);
  });

  it('is skipped when the first reminder has only just gone out', async () => {
    const { owner } = await arrangeTournament(30);
    await deliver();

    await deliverAfter(6);

    expect(listFinalSubjects(owner)).toEqual([]);
  });

  it('is skipped when an outage makes both reminders due together', async () => {
    const { owner } = await arrangeTournament(100);

    await deliverAfter(80);

    expect(listSubjects(owner)).toEqual(['Entry closes in 20h · Maya · Desert Open']);
  });

  it('is not triggered by a status change in the last 24 hours', async () => {
    const { owner, patchTournament } = await arrangeTournament(-1, {
      withdrawalDeadline: getInstant(72),
    });
    await deliver();
    await deliverAfter(60);

    await patchTournament({ status: 'entered' });
    await deliver();

    expect(listFinalSubjects(owner)).toEqual([]);
  });
});

describe('cancellation reminder', () => {
  async function arrangeHotel() {
    const family = await arrangeTournament(-1);
    const hotel = await family.createHotel(family.tournament, { freeCancelUntil: getInstant(100) });
    const patchHotel = (patch) => family.owner.patch(`/v1/travel-items/${hotel.id}`, patch);
    return { ...family, patchHotel };
  }

  it('stays scheduled a day ahead when the tournament is withdrawn', async () => {
    const { owner, patchTournament } = await arrangeHotel();

    await patchTournament({ status: 'withdrawn' });

    expect(await listScheduled(owner)).toMatchObject([
      { kind: 'cancellation_deadline', fireAt: getInstant(76) },
    ]);
  });

  it('is cancelled with the booking', async () => {
    const { owner, patchHotel } = await arrangeHotel();

    await patchHotel({ isCancelled: true });

    expect(await listScheduled(owner)).toEqual([]);
  });

  it("survives deleting the tournament once the booking has moved to a sibling's", async () => {
    const { owner, tournament, createTournament, patchHotel } = await arrangeHotel();
    const sibling = await owner.create('/v1/players', buildPlayer({ name: 'Leo' }));
    const siblingTournament = await createTournament({ playerId: sibling.id });

    await patchHotel({ tournamentId: siblingTournament.id });
    await owner.delete(`/v1/tournaments/${tournament.id}`);

    expect(await listScheduled(owner)).toMatchObject([
      { playerId: sibling.id, tournamentId: siblingTournament.id },
    ]);
  });
});
