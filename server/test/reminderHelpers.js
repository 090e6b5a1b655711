import { randomUUID } from 'node:crypto';
import { createPushInbox } from '../dev/pushInbox.js';
import { HOUR_MS } from '../src/domain/dates.js';
import { createChannels } from '../src/features/reminders/channels.js';
import { sendDeliveryBatch } from '../src/features/reminders/delivery.js';
import { dispatchDueReminders } from '../src/features/reminders/dispatch.js';
import { buildPlayer, buildTournament } from './builders.js';

/** Arranges and delivers reminders on a test server, one step of the job at a time. */
export function createReminderHelpers(server) {
  const getInstant = (hours) =>
    new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
  const pushInbox = createPushInbox({ info() {} });
  const getChannels = (overrides) =>
    createChannels({
      config: server.dependencies.config,
      reminderMailer: server.dependencies.mailer,
      pushSender: pushInbox,
      ...overrides,
    });

  async function createOwner() {
    const owner = await server.signIn();
    const player = await owner.create('/v1/players', buildPlayer({ name: 'Maya' }));
    const createTournament = (fields) =>
      owner.create(
        '/v1/tournaments',
        buildTournament({
          playerId: player.id,
          name: 'Desert Open',
          startDate: '2027-03-01',
          endDate: '2027-03-03',
          entryDeadline: null,
          withdrawalDeadline: null,
          ...fields,
        }),
      );
    const buildCustom = (fields) => ({
      id: randomUUID(),
      playerId: player.id,
      title: 'Restring',
      fireAt: getInstant(5),
      ...fields,
    });
    const createHotel = (tournament, fields) =>
      owner.create('/v1/travel-items', {
        id: randomUUID(),
        tournamentId: tournament.id,
        type: 'hotel',
        name: 'Foothills Inn',
        checkIn: '2027-03-01',
        checkOut: '2027-03-03',
        freeCancelUntil: getInstant(100),
        freeCancelTimezone: 'UTC',
        ...fields,
      });
    return { owner, player, createTournament, createHotel, buildCustom };
  }

  async function registerPushToken(user) {
    const pushToken = randomUUID();
    await user.put('/v1/auth/sessions/current/push-token', { pushToken });
    return pushToken;
  }

  const dispatch = () => dispatchDueReminders(server.dependencies, ['email', 'push']);

  /** @param {object} [overrides] Replaces `reminderMailer` or `pushSender`. */
  async function deliver(overrides) {
    await dispatch();
    for (const channel of getChannels(overrides)) {
      while (await sendDeliveryBatch(server.dependencies, channel));
    }
  }

  const sendBatch = (overrides) =>
    sendDeliveryBatch(server.dependencies, getChannels(overrides)[0]);

  async function deliverAfter(hours) {
    server.clock.advance(hours * HOUR_MS);
    await deliver();
  }

  const listMail = (user) =>
    server.inbox.list(user.email).filter(({ subject }) => subject.includes('Maya'));

  return {
    createOwner,
    deliver,
    deliverAfter,
    dispatch,
    getInstant,
    listMail,
    listSubjects: (user) => listMail(user).map(({ subject }) => subject),
    listPushes: (token) => pushInbox.list(token).map(({ notification }) => notification),
    listReminders: async (user) => (await user.get('/v1/reminders')).body,
    registerPushToken,
    sendBatch,
  };
}
