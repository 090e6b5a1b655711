import { formatInstant } from './format.js';
import { buildLinkAction } from './links.js';

const MAX_REMINDER_COUNT = 10;

async function composeReply({ family, timezone }, _args, db) {
  const reminders = await db('reminders')
    .where({ familyId: family.id, kind: 'custom', status: 'scheduled' })
    .orderBy('fireAt')
    .limit(MAX_REMINDER_COUNT);
  const entries = reminders.map(
    ({ title, fireAt }) => `${title}\n${formatInstant(fireAt, timezone)}`,
  );
  return {
    text:
      entries.length > 0
        ? ['Your next reminders, which you can cancel in Reminders:', ...entries].join('\n\n')
        : 'You have no reminders of your own. Those for deadlines are in Reminders.',
    actions: [buildLinkAction({ target: 'reminders', title: 'Reminders' })],
  };
}

/** @type {import('./index.js').Answer} */
export const remindersAnswer = {
  composeReply,
  tool: {
    name: 'list_reminders',
    description: 'Shows the reminders that are set, for a parent who asks about or cancels one.',
    parameters: { type: 'object', properties: {} },
  },
};
