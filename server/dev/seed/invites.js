import { saveInvite } from '../../src/features/invites/inviteService.js';
import { INVITEE_EMAIL } from './accounts.js';

const INVITE_AGE_MS = 2 * 24 * 60 * 60 * 1000;

export function seedInvites(write) {
  return saveInvite(
    { ...write, now: new Date(write.now - INVITE_AGE_MS) },
    { email: INVITEE_EMAIL },
  );
}
