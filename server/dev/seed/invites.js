import { findOrCreateInvite } from '../../src/features/invites/inviteService.js';
import { INVITEE_EMAIL } from './accounts.js';

const INVITE_AGE_MS = 2 * 24 * 60 * 60 * 1000;

export function seedInvites(write) {
  return findOrCreateInvite({ ...write, now: new Date(write.now - INVITE_AGE_MS) }, INVITEE_EMAIL);
}
