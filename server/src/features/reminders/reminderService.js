import { randomUUID } from 'node:crypto';
import { createRecord } from '../../records/recordService.js';
import { reminderResource } from './reminderResource.js';

/**
 * Creates a custom reminder on the assistant's behalf, inside the caller's family write.
 *
 * @param {{playerId: string, title: string, fireAt: string, tournamentId?: string | null}} fields
 */
export function createCustomReminder(write, fields) {
  return createRecord(write, reminderResource, {
    id: randomUUID(),
    createdBy: 'assistant',
    ...fields,
  });
}
